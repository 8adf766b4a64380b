import { dragTemperature } from '../gestures';
import type { Scenario } from '../recordVideo';

export const HEAT_IS_MOTION: Scenario = [
  {
    text: 'Press Run MD. Water this cold barely moves.',
    async runActions(app) {
      await app.waitSeconds(1.5);
      await app.tapControl('button', 'Run MD');
      await app.waitSeconds(2.5);
    },
  },
  {
    text: 'Warm it up. The molecules tumble and swap neighbours.',
    async runActions(app) {
      await dragTemperature(app, 400);
      await app.waitSeconds(3);
    },
  },
  {
    text: 'Hotter still, they fly apart and fill the box as steam.',
    async runActions(app) {
      await dragTemperature(app, 1500);
      await app.waitSeconds(5);
    },
  },
  {
    text: 'In View options, colour the atoms by speed.',
    async runActions(app) {
      await app.tapControl('button', 'View options');
      await app.waitSeconds(0.5);
      await app.tapControl('radio', 'Speed');
      await app.waitSeconds(0.5);
      await app.tapControl('button', 'Close');
    },
  },
  {
    text: 'The light hydrogen atoms move fastest.',
    runActions: app => app.waitSeconds(3.5),
  },
  {
    text: 'Cool it again and the atoms slow down. Heat is motion.',
    async runActions(app) {
      await dragTemperature(app, 0);
      await app.waitSeconds(4);
    },
  },
];
