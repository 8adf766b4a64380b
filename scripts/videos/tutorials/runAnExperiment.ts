import type { AppDriver } from '../AppDriver';
import { dragSlider } from '../gestures';
import type { Scenario } from '../recordVideo';

async function selectAtomPair(app: AppDriver, labels: [string, string]): Promise<void> {
  for (const label of labels) {
    await app.tapControl('button', label);
  }
  await app.waitSeconds(0.4);
}

export const RUN_AN_EXPERIMENT: Scenario = [
  {
    text: 'The lightning button opens Experiments.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Experiments');
    },
  },
  {
    text: 'Pick Energy curve, then the two atoms of HCl.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', /^Energy curve/);
      await app.waitSeconds(0.5);
      await selectAtomPair(app, ['Chlorine 1', 'Hydrogen 2']);
      await app.tapControl('button', 'Stretch Cl–H');
    },
  },
  {
    text: 'Drag to stretch it. The curve levels off at the bond energy.',
    async runActions(app) {
      await app.waitSeconds(1);
      await dragSlider(app, 'Position on the curve', [0.06, 0.45], 3);
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Go back, and pick Guide a reaction.',
    async runActions(app) {
      await app.tapControl('button', 'Back');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Back');
      await app.waitSeconds(0.5);
      await app.tapControl('button', /^Guide a reaction/);
    },
  },
  {
    text: 'Tap pairs: break H–Cl, and join each half to a carbon.',
    async runActions(app) {
      await selectAtomPair(app, ['Chlorine 1', 'Hydrogen 2']);
      await selectAtomPair(app, ['Chlorine 1', 'Carbon 3']);
      await selectAtomPair(app, ['Hydrogen 2', 'Carbon 4']);
    },
  },
  {
    text: 'Find the path. Its peak is the activation energy.',
    async runActions(app) {
      await app.tapControl('button', 'Find the path');
      // The path plays once, and stops at the products.
      await app.waitUntilVisible(app.findControl('button', 'Play the curve'));
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Keep these atoms to take the product to the Workspace.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Keep these atoms');
      await app.waitUntilVisible(app.findControl('button', 'C₂H₅Cl'));
      await app.waitSeconds(2);
    },
  },
];
