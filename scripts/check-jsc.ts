// Checks that the production engine script gives the same results on JavaScriptCore, the engine
// of the iOS WebView, as on V8.

import assert from 'node:assert/strict';

import { decodeMessage, encodeMessage } from '@/src/engine/codec';
import type { EngineReply, EngineRequest, Evaluation } from '@/src/engine/protocol';
import { REFERENCE_CHARGE, REFERENCE_STRUCTURE } from '@/src/engine/referenceCheck';

import type { main as exchangeMessages } from './shell/exchangeMessages';
import { runInShell, type Shell } from './shell/runInShell';

/** The kernel works in single precision, and engines differ in how they round `Math` functions. */
const TOLERANCE_EV = 1e-3;

const structure = REFERENCE_STRUCTURE;
const settings = {
  charge: REFERENCE_CHARGE,
  boxEnabled: true,
  boxLength: 10,
  targetTemperature: 500,
  thermostatEnabled: true,
};

const REQUESTS: EngineRequest[] = [
  {
    type: 'startTask',
    taskId: 0,
    name: 'evaluate',
    input: { structure, charge: settings.charge },
    timeBudgetMs: 60_000,
  },
  { type: 'start', revision: 0, config: { task: 'dynamics', structure, settings } },
  { type: 'advance', maxStepCount: 100, timeBudgetMs: 60_000 },
];

function computeEnergies(shell: Shell) {
  const modulePath = require.resolve('./shell/exchangeMessages');
  const replies = runInShell<typeof exchangeMessages>(
    shell,
    modulePath,
    REQUESTS.map(encodeMessage)
  );
  const [startup, singlePoint, dynamics] = replies.map(decodeMessage<EngineReply>);
  assert.deepEqual(startup, { type: 'ready' });
  assert.equal(singlePoint.type, 'taskResult');
  assert.equal(dynamics.type, 'frame');
  assert.equal(dynamics.frame.step, 100);
  return {
    singlePointEv: (singlePoint.result as Evaluation).energyEv,
    afterDynamicsEv: dynamics.frame.potentialEnergyEv,
  };
}

const expected = computeEnergies('v8');
const actual = computeEnergies('jsc');
console.table({ V8: expected, JavaScriptCore: actual });
for (const key of ['singlePointEv', 'afterDynamicsEv'] as const) {
  const differenceEv = Math.abs(actual[key] - expected[key]);
  assert(
    differenceEv < TOLERANCE_EV,
    `${key} must agree within ${TOLERANCE_EV}, got ${differenceEv}`
  );
}
