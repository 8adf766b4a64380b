import {
  createHydrides,
  createPairSystems,
  findUnstableSystems,
} from '@/scripts/accuracy/stability';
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

  it('stays stable for all 105 element pairs after Relax', () => {
    expect(
      findUnstableSystems(NEURAL_POTENTIAL, createPairSystems(), { relax: true, durationPs: 1 })
    ).toEqual([]);
  });

  it('stays stable for all 13 Add H products after Relax', () => {
    expect(
      findUnstableSystems(NEURAL_POTENTIAL, createHydrides(), { relax: true, durationPs: 1 })
    ).toEqual([]);
  });
});
