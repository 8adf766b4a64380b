import { interpolateStroke } from '@/test/support/e2e/touch';

import type { AppDriver } from '../AppDriver';
import { locateAtom, zoomView } from '../gestures';
import type { Scenario } from '../recordVideo';

/** Drags Cl along its bond until that has `factor` times its length. */
async function stretchBond(app: AppDriver, factor: number, durationSec: number): Promise<void> {
  const bond = { from: await locateAtom(app, 'C'), to: await locateAtom(app, 'Cl') };
  await app.dragFingers([{ from: bond.to, to: interpolateStroke(bond, factor) }], durationSec);
}

export const BREAK_A_BOND: Scenario = [
  {
    text: 'Pick Rotate, then tap C and Cl to measure their bond.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('radio', 'Rotate view');
      await app.waitSeconds(0.5);
      await app.tapPoint(await locateAtom(app, 'C'));
      await app.waitSeconds(0.5);
      await app.tapPoint(await locateAtom(app, 'Cl'));
      await app.waitUntilVisible(app.page.getByTestId('measurement').getByText(/^C.Cl/));
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Pick Move and stretch the bond a little. The energy E rises.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Move');
      await app.waitSeconds(0.5);
      await stretchBond(app, 1.19, 1.2);
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Press Run MD. The bond pulls back like a spring.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Undo the run, and pinch to make some room.',
    async runActions(app) {
      await app.tapControl('button', 'Undo');
      await app.waitSeconds(1);
      await zoomView(app, 0.45);
    },
  },
  {
    text: 'Now drag Cl away until the bond snaps.',
    async runActions(app) {
      await stretchBond(app, 1.85, 2.5);
      await app.waitUntilVisible(app.findControl('button', 'CH₃•'));
      await app.waitSeconds(0.5);
    },
  },
  {
    text: 'CH₃ and Cl are apart. The rise in E is what that cost.',
    runActions: app => app.waitSeconds(5),
  },
  {
    text: 'Undo twice to put the atom back.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Undo');
      await app.tapControl('button', 'Undo');
      await app.waitUntilVisible(app.findControl('button', 'CH₃Cl'));
      await app.waitSeconds(2);
    },
  },
];
