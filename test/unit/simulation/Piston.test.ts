import { createStructure, translateStructure } from '@/src/chemistry/structure';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMean } from '@/src/simulation/statistics';
import { createLatticeRows } from '@/test/support/chemistry';
import {
  advanceSteps,
  createConfig,
  IDEAL_GAS_POTENTIAL,
  sampleSteps,
} from '@/test/support/simulation';

/** Returns 27 H atoms at 300 K that do not interact, in an insulated 20 Å box. */
function createGas(boxEnabled = true): Simulation {
  const structure = translateStructure(createStructure(createLatticeRows(27, 6)), [-6, -6, -6]);
  const settings = { boxEnabled, boxLength: 20, thermostatEnabled: false };
  return new Simulation(IDEAL_GAS_POTENTIAL, createConfig(structure, { settings }));
}

describe('pressure', () => {
  it('averages N·k·T / V in an ideal gas', () => {
    const simulation = createGas();
    const expectedPascals = (27 * 1.380649e-23 * 300) / 20e-10 ** 3;

    const pressuresBar = sampleSteps(simulation, 20_000, () => simulation.state.pressureBar);

    expect((1e5 * computeMean(pressuresBar)) / expectedPascals).toBeCloseTo(1, 1);
  });

  it('is 0 without a box', () => {
    const simulation = createGas(false);

    expect(computeMean(sampleSteps(simulation, 2000, () => simulation.state.pressureBar))).toBe(0);
  });
});

describe('moving walls', () => {
  it('change the box length by 4 Å/ps', () => {
    const simulation = createGas();
    simulation.setTargetBoxLength(10);

    advanceSteps(simulation, 2000);

    expect(simulation.state.boxLength).toBeCloseTo(16);
  });

  it.each([19.3, 20.7])('stop exactly at %f Å', targetLength => {
    const simulation = createGas();
    simulation.setTargetBoxLength(targetLength);

    advanceSteps(simulation, 1000);

    expect(simulation.state.boxLength).toBe(targetLength);
  });

  it('keep every atom inside', () => {
    const simulation = createGas();
    const { state } = simulation;
    simulation.setTargetBoxLength(10);

    const gaps = sampleSteps(
      simulation,
      5000,
      () => state.boxLength / 2 - Math.max(...state.positions.map(Math.abs))
    );

    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0);
  });

  it.each([10, 30])(
    'keep T·V^(2/3) of an insulated gas within 10%% on the way to %i Å',
    targetLength => {
      const simulation = createGas();
      const expectedEnergyEv = simulation.state.kineticEnergyEv * (20 / targetLength) ** 2;
      simulation.setTargetBoxLength(targetLength);

      advanceSteps(simulation, 5000);

      expect(Math.abs(simulation.state.kineticEnergyEv / expectedEnergyEv - 1)).toBeLessThan(0.1);
    }
  );
});
