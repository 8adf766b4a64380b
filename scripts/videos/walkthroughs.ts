import { getExample } from '@/src/features/examples/catalog';
import type { WalkthroughId } from '@/src/features/learn/videoDefinitions';

import type { AppDriver } from './AppDriver';
import { rotateView } from './gestures';
import type { Scenario, ScenarioStep } from './recordVideo';

/** Leaves time to read the guided screen's own text. */
const READING_TIME_SEC = 1.5;

async function startRun(app: AppDriver): Promise<void> {
  await app.waitSeconds(2.5);
  await app.tapControl('button', 'Run MD');
}

/** Opens the guided reaction of an example and plays it, with one of `texts` for each step. */
function createGuidedSteps(id: WalkthroughId, searchText: string, texts: string[]): Scenario {
  const openingStep: ScenarioStep = {
    text: 'Find it in Examples and press Step by step.',
    async runActions(app) {
      await app.tapControl('tab', 'Examples');
      await app.waitSeconds(0.5);
      await app.tapElement(app.page.getByPlaceholder('Search examples'));
      await app.typeText(searchText);
      await app.waitSeconds(1);
      await app.tapControl('button', `Step by step: ${getExample(id).title}`);
    },
  };
  const reactionSteps = texts.map((text, index): ScenarioStep => ({
    text,
    async runActions(app) {
      if (index > 0) {
        await app.tapControl('button', 'Next step');
      }
      const endLabel = index === texts.length - 1 ? 'Done' : 'Next step';
      await app.waitUntilVisible(app.page.getByText(`Step ${index + 1} of ${texts.length}`));
      await app.waitUntilVisible(app.findControl('button', endLabel));
      await app.waitSeconds(READING_TIME_SEC);
    },
  }));
  return [openingStep, ...reactionSteps];
}

function createRotationStep(text: string): ScenarioStep {
  return {
    text,
    async runActions(app) {
      await app.waitSeconds(0.5);
      await rotateView(app, 150);
      await app.waitSeconds(1.5);
    },
  };
}

const OPEN_IN_WORKSPACE: ScenarioStep = {
  text: 'Open the result in the Workspace to experiment.',
  async runActions(app) {
    await app.waitSeconds(1);
    await app.tapControl('button', 'Open in Workspace');
    await app.waitSeconds(1);
    await app.tapControl('button', 'Replace');
    await app.waitUntilVisible(app.findControl('button', 'Run MD'));
    await app.waitSeconds(2.5);
  },
};

const WATER_FORMATION: Scenario = [
  { text: 'This hot box holds H₂, O₂ and a few radicals. Press Run MD.', runActions: startRun },
  {
    text: 'Water appears, but too fast to see how.',
    async runActions(app) {
      await app.waitUntilVisible(app.findControl('button', /(^| )H₂O, new$/));
      await app.waitSeconds(1.5);
    },
  },
  ...createGuidedSteps('water-formation', 'water', [
    'Watch the marked bond. A lone H atom joins O₂.',
    'The O–O bond breaks, and the energy curve climbs.',
    'The free O atom splits H₂ and keeps one half.',
    'OH splits a second H₂. There is the water!',
    'The other OH finds a free H, and the energy drops.',
  ]),
  {
    text: 'Heat came out, and an H atom is left to start again.',
    runActions: app => app.waitSeconds(5),
  },
  OPEN_IN_WORKSPACE,
];

const DIELS_ALDER: Scenario = [
  { text: 'Butadiene and ethene can join into a ring. Press Run MD.', runActions: startRun },
  {
    text: 'At room temperature they only bounce off each other.',
    runActions: app => app.waitSeconds(3),
  },
  ...createGuidedSteps('diels-alder', 'diels', [
    'The dotted lines mark the two bonds to come.',
    'As they shorten, the energy curve climbs.',
    'The top of the curve is the transition state.',
    'Both bonds close together, and the energy drops.',
  ]),
  {
    text: 'The curve ends below its start, so heat was given off.',
    runActions: app => app.waitSeconds(5),
  },
  createRotationStep('Drag to turn the new ring, cyclohexene.'),
  OPEN_IN_WORKSPACE,
];

const LACTIDE_FORMATION: Scenario = [
  {
    text: 'Two lactic acid molecules can join into one ring.',
    runActions: app => app.waitSeconds(4),
  },
  ...createGuidedSteps('lactide-formation', 'lactide', [
    'An alcohol group lines up with an acid group.',
    'It adds to the C=O bond: a tetrahedral intermediate.',
    'Water leaves. That is the first ester link.',
    'The two free ends of the chain find each other.',
    'The same addition closes the ring.',
    'Another water leaves. That is the second ester link.',
  ]),
  createRotationStep('Drag to turn lactide: a ring of four C and two O.'),
  OPEN_IN_WORKSPACE,
];

export const WALKTHROUGH_SCENARIOS: Record<WalkthroughId, Scenario> = {
  'water-formation': WATER_FORMATION,
  'diels-alder': DIELS_ALDER,
  'lactide-formation': LACTIDE_FORMATION,
};
