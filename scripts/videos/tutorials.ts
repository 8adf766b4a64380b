import type { TutorialId } from '@/src/features/learn/videoDefinitions';
import { interpolateStroke } from '@/test/support/e2e/touch';

import type { AppDriver } from './AppDriver';
import { dragSlider, dragTemperature, locateAtom, rotateView, zoomView } from './gestures';
import type { Scenario } from './recordVideo';

const FIRST_MOLECULE: Scenario = [
  {
    text: 'Pick C and tap the view to add a carbon atom.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapControl('radio', 'Carbon');
      await app.waitSeconds(0.5);
      await app.tapPoint({ x: 195, y: 240 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Tap beside it to add a second carbon.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapPoint({ x: 110, y: 290 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Pick O and tap the other side to add oxygen.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Oxygen');
      await app.waitSeconds(0.5);
      await app.tapPoint({ x: 280, y: 290 });
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Press Add H to fill the free bonds. That’s ethanol!',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Add H');
      await app.waitUntilVisible(app.findControl('button', 'C₂H₆O'));
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Press Relax to find its most stable shape.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Relax');
      await app.waitUntilVisible(app.page.getByText(/^Converged/));
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Drag empty space to see it from all sides.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await rotateView(app, 300);
    },
  },
  {
    text: 'Press Run MD to bring it to life.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(5.5);
    },
  },
];

const HEAT_IS_MOTION: Scenario = [
  {
    text: 'Press Run MD. Water this cold barely moves.',
    async perform(app) {
      await app.waitSeconds(1.5);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(2.5);
    },
  },
  {
    text: 'Warm it up. The molecules tumble and swap neighbours.',
    async perform(app) {
      await dragTemperature(app, 400);
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Hotter still, they fly apart and fill the box as steam.',
    async perform(app) {
      await dragTemperature(app, 1500);
      await app.waitSeconds(5);
    },
  },
  {
    text: 'In View options, colour the atoms by speed.',
    async perform(app) {
      await app.tapControl('button', 'View options');
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Speed');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'The light hydrogen atoms move fastest.',
    perform: app => app.waitSeconds(3.5),
  },
  {
    text: 'Cool it again and the atoms slow down. Heat is motion.',
    async perform(app) {
      await dragTemperature(app, 0);
      await app.waitSeconds(4);
    },
  },
];

/** Drags Cl along its bond until that has `factor` times its length. */
async function stretchBond(app: AppDriver, factor: number, durationSec: number): Promise<void> {
  const bond = { from: await locateAtom(app, 'C'), to: await locateAtom(app, 'Cl') };
  await app.dragFingers([{ from: bond.to, to: interpolateStroke(bond, factor) }], durationSec);
}

const BREAK_A_BOND: Scenario = [
  {
    text: 'Pick Rotate, then tap C and Cl to measure their bond.',
    async perform(app) {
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
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Move');
      await app.waitSeconds(0.5);
      await stretchBond(app, 1.19, 1.2);
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Press Run MD. The bond pulls back like a spring.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Undo the run, and pinch to make some room.',
    async perform(app) {
      await app.tapControl('button', 'Undo');
      await app.waitSeconds(1);
      await zoomView(app, 0.6);
    },
  },
  {
    text: 'Now drag Cl away until the bond snaps.',
    async perform(app) {
      await stretchBond(app, 1.85, 2.5);
      await app.waitUntilVisible(app.findControl('button', '1 CH₃'));
      await app.waitSeconds(0.5);
    },
  },
  {
    text: 'CH₃ and Cl are apart. The rise in E is what that cost.',
    perform: app => app.waitSeconds(5),
  },
  {
    text: 'Undo twice to put the atom back.',
    async perform(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Undo');
      await app.tapControl('button', 'Undo');
      await app.waitUntilVisible(app.findControl('button', 'CH₃Cl'));
      await app.waitSeconds(2);
    },
  },
];

const PRODUCT_CHIP_LABEL = /^\d+ HCl, new$/;

const FOLLOW_A_REACTION: Scenario = [
  {
    text: 'Press Run MD to start this hot mix of H₂ and Cl₂.',
    async perform(app) {
      await app.waitSeconds(1.5);
      await app.tapControl('button', 'Run MD');
    },
  },
  {
    text: 'The chips count molecules. New ones, like HCl, are coloured.',
    perform: app => app.waitUntilVisible(app.findControl('button', PRODUCT_CHIP_LABEL)),
  },
  {
    text: 'Pause, and tap a chip to find its molecules.',
    async perform(app) {
      await app.tapControl('button', 'Pause');
      await app.waitSeconds(0.5);
      await app.tapControl('button', PRODUCT_CHIP_LABEL);
      await app.waitSeconds(2.5);
      await app.tapControl('button', PRODUCT_CHIP_LABEL);
    },
  },
  {
    text: 'Open the Timeline. It lists every reaction of the run.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Timeline');
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Tap a reaction to replay it in slow motion.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapElement(app.page.getByRole('button', { name: /→/ }).first());
      await app.waitUntilVisible(app.findControl('button', 'Show all atoms'));
      await app.waitSeconds(2.5);
    },
  },
  {
    text: 'Drag the scrubber to see the bonds change at your pace.',
    async perform(app) {
      await dragSlider(app, 'Time', [0.9, 0.2], 2.5);
      await dragSlider(app, 'Time', [0.2, 0.9], 3);
      await app.waitSeconds(2);
    },
  },
];

const LESSON_NAME = 'Hot benzene';

const PREPARE_A_LESSON: Scenario = [
  {
    text: 'Set the temperature for your demonstration.',
    async perform(app) {
      await app.waitSeconds(1);
      await dragTemperature(app, 1500);
    },
  },
  {
    text: 'XYZ has the coordinates, to copy or share with students.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'XYZ');
      await app.waitSeconds(3);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'In Saved, press Save current and give it a name.',
    async perform(app) {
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
    async perform(app) {
      await app.tapControl('tab', 'Workspace');
      await app.waitSeconds(1);
      await app.tapControl('button', 'Clear');
    },
  },
  {
    text: 'In class, tap your lesson. Atoms and settings come back.',
    async perform(app) {
      await app.tapControl('tab', 'Saved');
      await app.waitSeconds(1);
      await app.tapControl('button', new RegExp(`^Load ${LESSON_NAME}`));
      await app.waitUntilVisible(app.findControl('button', 'C₆H₆'));
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Turn on element labels for the back row.',
    async perform(app) {
      await app.tapControl('button', 'View options');
      await app.waitSeconds(1);
      await app.tapControl('switch', 'Element labels');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'Press Run MD to start the demonstration.',
    async perform(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3.5);
    },
  },
];

export const TUTORIAL_SCENARIOS: Record<TutorialId, Scenario> = {
  'first-molecule': FIRST_MOLECULE,
  'heat-is-motion': HEAT_IS_MOTION,
  'break-a-bond': BREAK_A_BOND,
  'follow-a-reaction': FOLLOW_A_REACTION,
  'prepare-a-lesson': PREPARE_A_LESSON,
};
