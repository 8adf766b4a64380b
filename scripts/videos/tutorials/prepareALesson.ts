import { dragTemperature } from '../gestures';
import type { Scenario } from '../recordVideo';

const LESSON_NAME = 'Hot benzene';

export const PREPARE_A_LESSON: Scenario = [
  {
    text: 'Set the temperature for your demonstration.',
    async runActions(app) {
      await app.waitSeconds(1);
      await dragTemperature(app, 1500);
    },
  },
  {
    text: 'XYZ has the coordinates, to copy or share with students.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'XYZ');
      await app.waitSeconds(3);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'In Saved, press Save current and give it a name.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('tab', 'Saved');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Save current');
      await app.waitSeconds(1);
      await app.typeText(LESSON_NAME);
      await app.tapControl('button', 'Save');
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Now you can clear the Workspace for something else.',
    async runActions(app) {
      await app.tapControl('tab', 'Workspace');
      await app.waitSeconds(1);
      await app.tapControl('button', 'Clear');
    },
  },
  {
    text: 'In class, tap your lesson. Atoms and settings come back.',
    async runActions(app) {
      await app.tapControl('tab', 'Saved');
      await app.waitSeconds(1);
      await app.tapControl('button', new RegExp(`^Load ${LESSON_NAME}`));
      await app.waitUntilVisible(app.findControl('button', 'C₆H₆'));
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Turn on element labels for the back row.',
    async runActions(app) {
      await app.tapControl('button', 'View options');
      await app.waitSeconds(1);
      await app.tapControl('switch', 'Element labels');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'Press Run MD to start the demonstration.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3.5);
    },
  },
];
