import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { clampToRange } from '@/src/chemistry/limits';
import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import type { ChartData } from '@/src/components/ui/chartData';
import type { RecordedSettings } from '@/src/engine/recording/sample';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { createAmountsChart } from '@/src/features/timeline/charts/amountsChart';
import { createEnergyChart } from '@/src/features/timeline/charts/energyChart';
import { createPressureChart } from '@/src/features/timeline/charts/pressureChart';
import { listSettingMarks } from '@/src/features/timeline/charts/settingMarks';
import { createSpeedsChart } from '@/src/features/timeline/charts/speedsChart';
import { createTemperatureChart } from '@/src/features/timeline/charts/temperatureChart';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertPsToSteps } from '@/src/simulation/units';
import { IDLE_RUN } from '@/src/store/workspace';
import { createLatticeRows } from '@/test/support/chemistry';
import { NEURAL_POTENTIAL } from '@/test/support/potential';
import { createConfig } from '@/test/support/simulation';
import {
  analyzeTrajectory,
  HYDROGEN_TRANSFER,
  recordHydrogenTransfer,
  recordReports,
} from '@/test/support/trajectories';

function readValues({ series }: ChartData, pointIndex: number) {
  return Object.fromEntries(series.map(({ label, points }) => [label, points.at(pointIndex)?.y]));
}

/** Records 2 ps whose settings depend on the step. */
function recordSettings(getSettings: (step: number) => Partial<RecordedSettings>) {
  const reports = analyzeTrajectory(HYDROGEN_TRANSFER, 4000, 5);
  return recordReports(HYDROGEN_TRANSFER.elements, reports, getSettings);
}

describe('Amounts', () => {
  const chart = createAmountsChart(recordHydrogenTransfer(100_000, 5000));

  it('starts with the reactants of a run that has outgrown its samples', () => {
    expect(readValues(chart, 0)).toEqual({ 'H₂': 1, O: 1, 'H•': 0, 'OH•': 0 });
  });

  it('ends with the products', () => {
    expect(readValues(chart, -1)).toEqual({ 'H₂': 0, O: 0, 'H•': 1, 'OH•': 1 });
  });

  it('dashes the upper of two coincident curves', () => {
    const reactantCurves = chart.series.filter(({ points }) => points[0].y === 1);

    expect(reactantCurves.map(curve => Boolean(curve.isDashed))).toEqual([true, false]);
  });

  it('sums the species that have no colour', () => {
    const elements = [...ELEMENT_SYMBOLS];
    const reports = analyzeTrajectory(
      { elements, getCoordinates: () => elements.map((_, index) => 9 * index) },
      10
    );

    expect(readValues(createAmountsChart(recordReports(elements, reports)), 0).Others).toBe(14 - 8);
  });
});

describe('Energy', () => {
  it('gives the changes since the start', () => {
    const chart = createEnergyChart(recordHydrogenTransfer(100), 'eV');

    expect(readValues(chart, -1)).toEqual({ Potential: -100, Kinetic: 50, Total: -50 });
  });

  it('averages the samples between two points', () => {
    const [potential] = createEnergyChart(recordHydrogenTransfer(5000), 'eV').series;

    expect(potential.points[1]).toEqual({ x: 0.02, y: -(10 + 20 + 30 + 40) / 4 });
  });

  it('takes its legend from a readout between two samples', () => {
    const readout = { timePs: 0.052, energyEv: -114 + 53, temperatureK: computeTemperature(53, 3) };

    const legend = createEnergyChart(recordHydrogenTransfer(104), 'eV').getLegend(readout);

    expect(legend.map(entry => entry.valueText)).toEqual(['−104.00', '+52.00', '−52.00']);
  });
});

describe('Temperature', () => {
  const chart = createTemperatureChart(recordSettings(step => ({ isInsulated: step > 2000 })));

  it('has a target only while the thermostat is on', () => {
    expect([0, -1].map(index => readValues(chart, index)['Held at'])).toEqual([300, null]);
  });

  it('takes its legend from the readout', () => {
    expect(chart.getLegend({ ...IDLE_RUN, temperatureK: 702.4 })[0].valueText).toBe('702 K');
  });
});

describe('marks', () => {
  it.each([
    ['to 700 K', { targetTemperature: 700 }],
    ['insulated', { isInsulated: true }],
    ['box 20 Å', { boxEnabled: true }],
    ['charge −1', { charge: -1 }],
  ])('include "%s" at the step of the change', (label, changes) => {
    const recording = recordSettings(step => (step < 1010 ? {} : changes));

    expect(listSettingMarks(recording)).toEqual([{ x: 0.505, label }]);
  });

  it('merge the values of one drag', () => {
    const recording = recordSettings(step => ({
      targetTemperature: clampToRange(step, { min: 1000, max: 1500 }),
    }));

    expect(listSettingMarks(recording)).toEqual([{ x: 0.52, label: 'to 1500 K' }]);
  });
});

it('has no Pressure chart without a box', () => {
  expect(createPressureChart(recordHydrogenTransfer(4000))).toBeNull();
});

it('has no Speeds chart for two molecules', () => {
  expect(createSpeedsChart(recordHydrogenTransfer(100), 100)).toBeNull();
});

describe('10 ps of 8 H₂ in a 20 Å box at 600 K', () => {
  const structure = createStructure(
    createLatticeRows(8, 8).flatMap(([, x, y, z]): AtomRow[] => [
      ['H', x - 4, y - 4, z - 4],
      ['H', x - 3.26, y - 4, z - 4],
    ])
  );
  const settings = { boxEnabled: true, boxLength: 20, targetTemperature: 600 };
  const driver = new SimulationDriver(
    NEURAL_POTENTIAL,
    createConfig(structure, { seed: 1, settings })
  );
  const frame = driver.advance(convertPsToSteps(10));
  const recording = recordReports(structure.elements, [frame.analysis], () => settings);
  const pressures = readValues(createPressureChart(recording)!, -1);
  const speedsChart = createSpeedsChart(recording, frame.step)!;

  it('has the mean pressure of all steps', () => {
    expect(pressures['On the walls']).toBeCloseTo(frame.meanPressureBar);
  });

  it('has the ideal pressure N·k·T/V', () => {
    const expectedPascals = (8 * 1.380649e-23 * frame.meanTemperatureK) / 20e-10 ** 3;

    expect(pressures['Ideal gas']).toBeCloseTo(expectedPascals / 1e5, 0);
  });

  it('has the rms speed that the pressure implies, within 10%', () => {
    const density = (8 * 2.016 * 1.6605e-27) / 20e-10 ** 3;
    const expectedSpeed = Math.sqrt((3e5 * frame.meanPressureBar) / density);

    const [{ valueText }] = speedsChart.getLegend(IDLE_RUN);

    expect(Math.abs(parseFloat(valueText!) / expectedSpeed - 1)).toBeLessThan(0.1);
  });

  it.each(speedsChart.series)('has a total of 100 percent in the series "$label"', ({ points }) => {
    expect(sumValues(points.map(point => point.y!))).toBeCloseTo(100, 0);
  });
});
