import type { Locator } from '@playwright/test';

import type { AppDriver } from '../AppDriver';
import { dragSlider } from '../gestures';
import type { Scenario } from '../recordVideo';

const PRODUCT_CHIP_LABEL = /^\d+ HCl, new$/;

/** The labels of the Timeline's rows that are worth replaying, clearest first. */
const EVENT_LABELS = [
  /^(Cl₂ \+ H• → HCl \+ Cl•|H₂ \+ Cl• → HCl \+ H•),/, // A step of the textbook chain.
  /^((?!HCl ).)+→.* HCl[ ,]/, // HCl is a product and not a reactant.
  /→.* HCl[ ,]/,
];

/** The run's events depend on the model, so the row is chosen by its equation. */
async function findClearestEvent(app: AppDriver): Promise<Locator> {
  for (const name of EVENT_LABELS) {
    const rows = app.page.getByRole('button', { name });
    if ((await rows.count()) > 0) {
      return rows.first();
    }
  }
  throw new Error('The Timeline must list an event that matches EVENT_LABELS');
}

export const FOLLOW_A_REACTION: Scenario = [
  {
    text: 'Press Run MD to start this hot mix of H₂ and Cl₂.',
    async runActions(app) {
      await app.waitSeconds(1.5);
      await app.tapControl('button', 'Run MD');
    },
  },
  {
    text: 'The chips count molecules. New ones, like HCl, are coloured.',
    async runActions(app) {
      await app.waitUntilVisible(app.findControl('button', PRODUCT_CHIP_LABEL));
      // An event gets its replay clip only after the run has gone on past it.
      await app.waitSeconds(1);
    },
  },
  {
    text: 'Pause, and tap a chip to find its molecules.',
    async runActions(app) {
      await app.tapControl('button', 'Pause');
      await app.waitSeconds(0.5);
      await app.tapControl('button', PRODUCT_CHIP_LABEL);
      await app.waitSeconds(2.5);
      await app.tapControl('button', PRODUCT_CHIP_LABEL);
    },
  },
  {
    text: 'The Timeline charts the run and lists every reaction.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Timeline');
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Tap a reaction to replay it in slow motion.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      const eventRow = await findClearestEvent(app);
      await app.scrollToElement(eventRow);
      await app.tapElement(eventRow);
      await app.waitUntilVisible(app.findControl('button', 'Show all atoms'));
      await app.waitSeconds(2.5);
    },
  },
  {
    text: 'Drag the scrubber to see the bonds change at your pace.',
    async runActions(app) {
      await dragSlider(app, 'Time', [0.9, 0.2], 2.5);
      await dragSlider(app, 'Time', [0.2, 0.9], 3);
      await app.waitSeconds(2);
    },
  },
];
