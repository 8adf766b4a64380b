import { getLibraryMolecule } from '@/src/chemistry/library';
import { countSpecies, findSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  createStructure,
  translateStructure,
} from '@/src/chemistry/structure';
import { extractStructure } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import type { Vector3 } from '@/src/chemistry/vector';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { SimulationFrame } from '@/src/engine/protocol';
import { listMeanEnergies } from '@/src/engine/recording/averages';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { computeTemperature } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';
import { convertPsToSteps } from '@/src/simulation/units';
import { ETHANOL, NEURAL_POTENTIAL, relaxStructure } from '@/test/support/potential';
import { createConfig, WATER } from '@/test/support/simulation';
import { recordReports } from '@/test/support/trajectories';

const SHELL_POSITIONS: Vector3[] = [
  [2.4, 0, 0],
  [-2.4, 0, 0],
  [0, 2.8, -1],
  [0, -1.6, -2.2],
];
const SODIUM_IN_WATER = SHELL_POSITIONS.map(position => translateStructure(WATER, position)).reduce(
  concatenateStructures,
  createStructure([['Na', 0, 0, 0]])
);

it.each([
  { names: ['Sodium ion', 'Benzene'], distance: 30, expected: ['Na⁺', 'C₆H₆'] },
  { names: ['Chloride', 'Acetate'], distance: 30, expected: ['Cl⁻', 'CH₃COO⁻'] },
  { names: ['Sodium ion', 'Chloride'], distance: 5, expected: ['Na⁺', 'Cl⁻'] },
])('$names keep their charges $distance Å apart', ({ names, distance, expected }) => {
  const [first, second] = names.map(getLibraryMolecule);
  const structure = concatenateStructures(
    first.structure,
    translateStructure(second.structure, [distance, 0, 0])
  );
  const charge = first.charge + second.charge;
  const { partialCharges } = NEURAL_POTENTIAL.evaluate(
    structure.elements,
    structure.positions,
    charge
  );

  const { molecules } = perceiveTopology(structure, charge, { partialCharges });

  expect(molecules.map(molecule => molecule.label)).toEqual(expected);
});

describe('at 300 K', () => {
  it.each([
    { name: 'ethanol', structure: ETHANOL, charge: 0, durationPs: 10 },
    { name: 'Na⁺ in water', structure: SODIUM_IN_WATER, charge: 1, durationPs: 3 },
  ])('$name logs no event in $durationPs ps', ({ structure, charge, durationPs }) => {
    const config = createConfig(relaxStructure(structure, charge), { settings: { charge } });
    const driver = new SimulationDriver(NEURAL_POTENTIAL, config);

    const frame = driver.advance(convertPsToSteps(durationPs));

    expect(frame.timePs).toBe(durationPs);
    expect(frame.analysis.events).toEqual([]);
  });
});

describe('3 ps of the insulated H₂ + O₂ box', () => {
  const { atoms, ...settings } = createExampleSystem(getExample('water-formation'));
  const structure = extractStructure(atoms);
  let frame: SimulationFrame;
  let lastPoints: { totalEnergyEv: number; temperatureK: number }[];

  beforeAll(() => {
    const config = createConfig(structure, { settings: { ...settings, thermostatEnabled: false } });
    frame = new SimulationDriver(NEURAL_POTENTIAL, config).advance(convertPsToSteps(3));
    const [start, ...means] = listMeanEnergies(recordReports(structure.elements, [frame.analysis]));
    lastPoints = means
      .filter(mean => mean.step > convertPsToSteps(2.5))
      .map(({ potentialEnergyEv, kineticEnergyEv }) => ({
        totalEnergyEv:
          potentialEnergyEv + kineticEnergyEv - start.potentialEnergyEv - start.kineticEnergyEv,
        temperatureK: computeTemperature(kineticEnergyEv, atoms.length),
      }));
  });

  it('logs events that add up to the final species', () => {
    const { events } = frame.analysis;
    const counts = findSpecies(structure);
    for (const { reactants, products } of events) {
      reactants.forEach(({ formula }) => counts[formula]--);
      products.forEach(({ formula }) => (counts[formula] = (counts[formula] ?? 0) + 1));
    }
    const remainingCounts = Object.entries(counts).filter(([, count]) => count !== 0);

    expect(events).not.toHaveLength(0);
    expect(Object.fromEntries(remainingCounts)).toEqual(countSpecies(frame.topology.molecules));
  });

  it('drifts by less than 0.25 eV', () => {
    const driftEv = computeMean(lastPoints.map(point => point.totalEnergyEv));

    expect(Math.abs(driftEv)).toBeLessThan(0.25);
  });

  it('heats up', () => {
    const meanTemperatureK = computeMean(lastPoints.map(point => point.temperatureK));

    expect(meanTemperatureK).toBeGreaterThan(settings.targetTemperature);
  });
});
