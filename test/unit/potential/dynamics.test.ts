import { observeRun } from '@/scripts/accuracy/observeRun';
import { createHydrides, createPairSystems } from '@/scripts/accuracy/stabilitySystems';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMean } from '@/src/simulation/statistics';
import { convertPsToSteps } from '@/src/simulation/units';
import { ETHANOL, NEURAL_POTENTIAL, relaxStructure } from '@/test/support/potential';
import { createConfig, sampleSteps } from '@/test/support/simulation';

describe('dynamics with the trained model', () => {
  it('conserves the energy of ethanol within 0.05 meV per atom per ps over 20 ps', () => {
    const config = createConfig(relaxStructure(ETHANOL), {
      settings: { thermostatEnabled: false },
    });
    const simulation = new Simulation(NEURAL_POTENTIAL, config);
    const { state } = simulation;
    const stepsPerPs = convertPsToSteps(1);

    const energies = sampleSteps(
      simulation,
      20 * stepsPerPs,
      () => state.potentialEnergyEv + state.kineticEnergyEv
    );

    const driftEv =
      computeMean(energies.slice(19 * stepsPerPs)) - computeMean(energies.slice(0, stepsPerPs));
    expect(Math.abs(driftEv) / ETHANOL.elements.length / 19).toBeLessThan(0.05e-3);
  });
});

describe.each([
  { name: 'the 105 element pairs at 1.5 Å', systems: createPairSystems() },
  { name: 'the 13 Add H products', systems: createHydrides() },
])('$name', ({ systems }) => {
  it('stay stable through Relax and 1 ps at 300 K', () => {
    const plan = { relax: true, durationPs: 1 };

    const outcomes = systems.map(system => observeRun(NEURAL_POTENTIAL, system, plan));

    expect(outcomes.filter(outcome => !outcome.isStable || outcome.overlap)).toEqual([]);
  });

  it('give no NaN in their first 0.2 ps without Relax', () => {
    const plan = { relax: false, durationPs: 0.2 };

    const outcomes = systems.map(system => observeRun(NEURAL_POTENTIAL, system, plan));

    expect(outcomes.filter(outcome => !outcome.isFinite)).toEqual([]);
  });
});
