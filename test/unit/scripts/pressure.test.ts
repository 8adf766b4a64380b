import { simulateSystem } from '@/scripts/simulate/simulateSystem';
import { createSystem } from '@/src/chemistry/system';
import { computeIdealPressure } from '@/src/simulation/idealGas';
import { HYDROGEN_ATOM, IDEAL_GAS_POTENTIAL } from '@/test/support/simulation';

function simulatePressure(boxEnabled: boolean) {
  const system = createSystem(HYDROGEN_ATOM, { boxEnabled, boxLength: 10, targetTemperature: 300 });
  const plan = {
    relax: false,
    durationPs: 20,
    seed: 0,
    thermostatEnabled: false,
    frameIntervalSteps: 300,
  };
  return simulateSystem(IDEAL_GAS_POTENTIAL, system, plan).pressureBar;
}

it('reports the ideal gas pressure of one atom in a box', () => {
  expect(Number(simulatePressure(true)) / computeIdealPressure(1, 300, 10)).toBeCloseTo(1, 1);
});

it('reports no pressure without a box', () => {
  expect(simulatePressure(false)).toBeNull();
});
