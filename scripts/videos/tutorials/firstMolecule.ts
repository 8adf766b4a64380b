import { rotateView } from '../gestures';
import type { Scenario } from '../recordVideo';

export const FIRST_MOLECULE: Scenario = [
  {
    text: 'Pick C and tap the view to add a carbon atom.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('radio', 'Carbon');
      await app.waitSeconds(0.5);
      await app.tapPoint({ x: 195, y: 240 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Tap beside it to add a second carbon.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapPoint({ x: 110, y: 290 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Pick O and tap the other side to add oxygen.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Oxygen');
      await app.waitSeconds(0.5);
      await app.tapPoint({ x: 280, y: 290 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Press Add H to fill the free bonds. That’s ethanol!',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Add H');
      await app.waitUntilVisible(app.findControl('button', 'C₂H₅OH'));
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Press Relax to find its most stable shape.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Relax');
      await app.waitUntilVisible(app.page.getByText(/^Converged/));
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Drag empty space to see it from all sides.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await rotateView(app, 300);
    },
  },
  {
    text: 'Press Run MD to bring it to life.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(5.5);
    },
  },
];
