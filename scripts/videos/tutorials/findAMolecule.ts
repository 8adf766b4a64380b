import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../recordVideo';

const ADD_BUTTON_LABEL = /^Add · \d+ atoms$/;

async function openLibrary(app: AppDriver): Promise<void> {
  await app.tapControl('button', 'Molecule library');
  await app.waitUntilVisible(app.page.getByPlaceholder('Name, formula or SMILES'));
}

async function selectSearchResult(app: AppDriver, query: string, name: string): Promise<void> {
  await app.typeText(query);
  await app.waitSeconds(0.5);
  await app.tapControl('radio', new RegExp(`^${name},`));
}

export const FIND_A_MOLECULE: Scenario = [
  {
    text: 'Press the search button to open the library.',
    async runActions(app) {
      await app.waitSeconds(1);
      await openLibrary(app);
    },
  },
  {
    text: 'Type a name, pick the molecule and press Add.',
    async runActions(app) {
      await selectSearchResult(app, 'caffeine', 'Caffeine');
      await app.waitSeconds(0.5);
      await app.tapControl('button', ADD_BUTTON_LABEL);
      await app.waitSeconds(1.5);
    },
  },
  {
    text: 'Tap its chip, then Details, to see its card.',
    async runActions(app) {
      await app.tapControl('button', 'C₈H₁₀N₄O₂');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Details');
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Vibrations shows its infrared spectrum, and the motion.',
    async runActions(app) {
      await app.tapControl('radio', 'Vibrations');
      await app.waitUntilVisible(app.page.getByLabel(/^Infrared spectrum/));
      await app.waitSeconds(2.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'Clear the view and search again. A formula works too.',
    async runActions(app) {
      await app.tapControl('button', 'Clear');
      await openLibrary(app);
      await selectSearchResult(app, 'NaCl', 'Sodium chloride');
    },
  },
  {
    text: 'Add it in a drop of water to make a solution.',
    async runActions(app) {
      await app.waitSeconds(0.5);
      await app.tapControl('switch', 'In a drop of water');
      await app.waitSeconds(1);
      await app.tapControl('button', ADD_BUTTON_LABEL);
    },
  },
  {
    text: 'Press Run MD. The badges mark the Na⁺ and Cl⁻ ions.',
    async runActions(app) {
      await app.waitSeconds(1);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(3);
    },
  },
];
