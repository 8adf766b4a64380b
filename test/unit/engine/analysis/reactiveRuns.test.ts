import { listAtomIndices, sumCharges, type Molecule } from '@/src/chemistry/topology';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { SAMPLE_INTERVAL_STEPS, type ReactionEvent } from '@/src/engine/analysis/types';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { getExample } from '@/src/features/examples/catalog';
import { convertPsToSteps } from '@/src/simulation/units';
import { NEURAL_POTENTIAL } from '@/test/support/potential';
import { createConfig } from '@/test/support/simulation';

/** Reads the atoms and the charge of one side of an equation from its text. */
function parseSide(side: string) {
  const text = side
    .replace(/ \(isomer \d+\)|cis-|trans-/g, '')
    .replace(/([²³⁴⁵])([⁺⁻])/g, (_, count, sign) => sign.repeat(count.normalize('NFKC')))
    .replace(/(\d+) (\S+)/g, (_, count, term) => term.repeat(count))
    .replace(/([A-Z][a-z]?)([₀-₉]+)/g, (_, atom, count) => atom.repeat(count.normalize('NFKC')))
    .replace(/\(([^()]*)\)([₀-₉]+)/g, (_, group, count) => group.repeat(count.normalize('NFKC')));
  return {
    atoms: text.match(/[A-Z][a-z]?/g)?.sort(),
    charge: text.split('⁺').length - text.split('⁻').length,
  };
}

function listKeys(molecules: Molecule[]) {
  return molecules.map(molecule => molecule.key).sort();
}

describe.each([
  { name: 'a hot flame', exampleId: 'methane-burning', settings: { targetTemperature: 5000 } },
  {
    name: 'an insulated flame',
    exampleId: 'peroxide-splitting',
    settings: { targetTemperature: 9000, thermostatEnabled: false },
  },
  {
    name: 'a positive gas',
    exampleId: 'hydrogen-chloride',
    settings: { targetTemperature: 4000, charge: 2 },
  },
  {
    name: 'a negative salt vapour',
    exampleId: 'sodium-chlorine',
    settings: { targetTemperature: 3000, charge: -1 },
  },
])('$name', ({ exampleId, settings }) => {
  const { xyz, boxEnabled, boxLength } = getExample(exampleId);
  const structure = parseTrustedXyz(xyz);
  const config = createConfig(structure, {
    seed: 1,
    settings: { boxEnabled, boxLength, ...settings },
  });
  let events: ReactionEvent[];
  let sampleMolecules: Molecule[][];

  beforeAll(() => {
    const { analysis } = new SimulationDriver(NEURAL_POTENTIAL, config).advance(
      convertPsToSteps(1.5)
    );
    events = analysis.events;
    sampleMolecules = analysis.samples?.topologies.map(topology => topology.molecules) ?? [];
  });

  it('reacts', () => {
    expect(events).not.toHaveLength(0);
  });

  it('logs equations that balance in atoms and charge', () => {
    for (const { equation } of events) {
      const [left, right] = equation.split(' → ').map(parseSide);
      expect({ equation, ...right }).toEqual({ equation, ...left });
    }
  });

  it('has every atom in one molecule of each sample', () => {
    for (const molecules of sampleMolecules) {
      expect(listAtomIndices(molecules)).toEqual([...structure.elements.keys()]);
    }
  });

  it('has the total charge in each sample', () => {
    expect(new Set(sampleMolecules.map(sumCharges))).toEqual(new Set([config.settings.charge]));
  });

  it('has in each sample the species that the events so far give', () => {
    sampleMolecules.forEach((molecules, index) => {
      const pastEvents = events.filter(
        event => event.confirmationStep <= index * SAMPLE_INTERVAL_STEPS
      );
      const consumed = pastEvents.flatMap(event => event.reactants);
      const formed = pastEvents.flatMap(event => event.products);

      expect(listKeys([...molecules, ...consumed])).toEqual(
        listKeys([...sampleMolecules[0], ...formed])
      );
    });
  });
});
