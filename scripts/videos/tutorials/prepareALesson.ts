import { dragTemperature } from '../gestures';
import type { Scenario } from '../recordVideo';

const LESSON_NAME = 'Hot benzene';
const LESSON_NOTE = 'Does the ring stay flat?';

export const PREPARE_A_LESSON: Scenario = [
  {
    text: 'Set the temperature for your demonstration.',
    async runActions(app) {
      await app.waitSeconds(1);
      await dragTemperature(app, 1500);
    },
  },
  {
    text: 'In Saved, press Save current. Add a name and a note.',
    async runActions(app) {
      await app.tapControl('tab', 'Saved');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Save current');
      await app.waitSeconds(0.5);
      await app.typeText(LESSON_NAME);
      await app.tapElement(app.page.getByRole('textbox', { name: 'Note (optional)' }));
      await app.typeText(LESSON_NOTE);
      await app.tapControl('button', 'Save');
      await app.waitSeconds(0.5);
    },
  },
  {
    text: 'In class, tap it. Atoms, settings and note come back.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', new RegExp(`^Load ${LESSON_NAME}`));
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Replace');
      await app.waitSeconds(2);
    },
  },
  {
    text: 'Share sends your students a picture, or the whole set-up.',
    async runActions(app) {
      await app.tapControl('button', 'Share');
      await app.waitSeconds(3);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'Turn on element labels for the back row.',
    async runActions(app) {
      await app.tapControl('button', 'View options');
      await app.waitSeconds(0.5);
      await app.scrollToElement(app.findControl('switch', 'Element labels'));
      await app.tapControl('switch', 'Element labels');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'Press Present to fill the screen, and then Run MD.',
    async runActions(app) {
      await app.tapControl('button', 'Present');
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3);
    },
  },
];
