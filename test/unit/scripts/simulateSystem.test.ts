import { createFakePotential } from '@/dev/potential.fake';
import { simulateSystem, type SimulationPlan } from '@/scripts/simulate/simulateSystem';
import { computeMean } from '@/src/simulation/statistics';
import { buildSystem } from '@/test/support/chemistry';

const STRETCHED_HYDROGEN = buildSystem([
  ['H', 0, 0, 0],
  ['H', 0.85, 0, 0],
]);

function simulateHydrogen(plan: Partial<SimulationPlan>, potential = createFakePotential()) {
  const defaults = { relax: false, seed: 0, thermostatEnabled: true, frameIntervalSteps: 20 };
  return simulateSystem(potential, STRETCHED_HYDROGEN, { ...defaults, ...plan });
}

describe('simulateSystem', () => {
  it('reports the input at rest when it has nothing to run', () => {
    expect(simulateHydrogen({})).toMatchObject({
      status: 'completed',
      timePs: 0,
      temperatureK: 0,
      species: { H2: 1 },
    });
  });

  it('reports the energy before and after a relaxation', () => {
    const { status, initialEnergyEv, energyEv } = simulateHydrogen({ relax: true });

    expect(status).toBe('converged');
    expect([initialEnergyEv, energyEv]).toEqual([expect.closeTo(-0.94), expect.closeTo(-1)]);
  });

  it('takes the initial energy of dynamics after the relaxation', () => {
    const result = simulateHydrogen({ relax: true, durationPs: 1, thermostatEnabled: false });

    expect(result.timePs).toBe(1);
    expect(result.energyEv).toBeCloseTo(result.initialEnergyEv, 2);
  });

  it('averages the temperature over the second half', () => {
    const temperatures: number[] = [];
    simulateHydrogen({
      durationPs: 0.05,
      frameIntervalSteps: 1,
      onFrame: frame => temperatures.push(frame.meanTemperatureK),
    });

    const { temperatureK } = simulateHydrogen({ durationPs: 0.05 });

    expect(temperatureK).toBeCloseTo(computeMean(temperatures.slice(-50)), 6);
  });

  it('reports an instability', () => {
    const potential = createFakePotential({ returnsNaN: true });

    expect(simulateHydrogen({ relax: true, durationPs: 1 }, potential).status).toBe('unstable');
  });
});
