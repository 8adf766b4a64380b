import { isDeepStrictEqual } from 'node:util';

import type { SystemSettings } from '@/src/chemistry/system';
import type { Topology } from '@/src/chemistry/topology';
import { selectListedEvents } from '@/src/engine/analysis/events';
import type { SimulationFrame } from '@/src/engine/protocol';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import type { Potential } from '@/src/potential/potential';
import { convertPsToSteps } from '@/src/simulation/units';

import { checkSuccessRate, type CheckResult } from '../cli/checkResults';
import { createRunConfig } from '../cli/runConfig';
import { generateFrames } from '../examples/generateFrames';

/** What the Workspace must show in a run of one example. */
interface RunCheck {
  figure: string;
  exampleId: string;
  settings?: Partial<SystemSettings>;
  durationPs: number;
  minRate: number;
  isSatisfied(frames: SimulationFrame[]): boolean;
}

const MIN_LOG_RATE = 19 / 20;

export const RUN_CHECKS: RunCheck[] = [
  createLogCheck('neutralisation', 0.85, 'H₃O⁺ + OH⁻ → 2 H₂O'),
  createLogCheck('ammonium', 0.85, 'NH₃ + H₃O⁺ → NH₄⁺ + H₂O'),
  createLogCheck('proton-hopping', 5, 'H₃O⁺ + H₂O → H₂O + H₃O⁺'),
  {
    figure: 'salt-in-water shows Na⁺, Cl⁻ and H₂O throughout',
    exampleId: 'salt-in-water',
    durationPs: 3,
    minRate: MIN_LOG_RATE,
    isSatisfied: frames =>
      frames.every(({ topology }) =>
        isDeepStrictEqual(
          new Set(topology.molecules.map(molecule => molecule.label)),
          new Set(['Na⁺', 'Cl⁻', 'H₂O'])
        )
      ),
  },
  createFlickerCheck('caffeine'),
  createFlickerCheck('benzene'),
];

export function checkRuns(check: RunCheck, potential: Potential, seeds: number[]): CheckResult {
  const system = { ...createExampleSystem(getExample(check.exampleId)), ...check.settings };
  const config = { ...createRunConfig(system), endStep: convertPsToSteps(check.durationPs) };
  const successes = seeds.filter(seed =>
    check.isSatisfied([...generateFrames(potential, { ...config, seed })])
  );
  return checkSuccessRate(check.figure, successes.length, seeds.length, check.minRate);
}

function createLogCheck(exampleId: string, durationPs: number, equation: string): RunCheck {
  return {
    figure: `${exampleId} logs ${equation}, and nothing else`,
    exampleId,
    durationPs,
    minRate: MIN_LOG_RATE,
    isSatisfied: frames => {
      const events = selectListedEvents(frames.flatMap(frame => frame.analysis.events));
      return events.length > 0 && events.every(event => event.equation === equation);
    },
  };
}

function createFlickerCheck(exampleId: string): RunCheck {
  return {
    figure: `${exampleId} keeps its multiple bonds at 500 K`,
    exampleId,
    settings: { targetTemperature: 500 },
    durationPs: 3,
    minRate: 1,
    isSatisfied: frames => {
      const [first, ...others] = frames.map(frame => listMultipleBonds(frame.topology));
      return first.length > 0 && others.every(bonds => isDeepStrictEqual(bonds, first));
    },
  };
}

/** Returns the atoms, order and delocalised flag of each bond that is not a plain stick. */
function listMultipleBonds({ bonds, bondOrders, delocalizedFlags }: Topology): number[][] {
  return [...bondOrders].flatMap((order, index) =>
    order > 1 || delocalizedFlags[index] === 1
      ? [[bonds[2 * index], bonds[2 * index + 1], order, delocalizedFlags[index]]]
      : []
  );
}
