import fc from 'fast-check';

import { findBonds } from '@/src/chemistry/bonds';
import { getLibraryEntry, getLibraryMolecule, getLibraryStructure } from '@/src/chemistry/library';
import { createStructure, getPosition, type AtomRow } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import { listAtomIndices, perceiveTopology, type Topology } from '@/src/chemistry/topology';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { formatPairs, generateStructures, SEEDED } from '@/test/support/chemistry';
import { perceiveLibraryEntry, perceiveSmiles } from '@/test/support/topology';

const DISTANT_SODIUM_AND_CHLORINE = createStructure([
  ['Na', 0, 0, 0],
  ['Cl', 9, 0, 0],
]);

function listLabels({ molecules }: Pick<Topology, 'molecules'>) {
  return molecules.map(molecule => molecule.label);
}

function perceiveExample(id: string) {
  const { xyz, charge } = getExample(id);
  return perceiveTopology(parseTrustedXyz(xyz), charge);
}

/** Returns OH and H₂O whose oxygens lie on the x axis, followed by `extraRows`. */
function createWaterPair(separation: number, ...extraRows: AtomRow[]) {
  return createStructure([
    ['O', 0, 0, 0],
    ['O', separation, 0, 0],
    ['H', -0.3, 0.9, 0],
    ['H', separation + 0.5, 0, 0.8],
    ['H', separation + 0.5, 0, -0.8],
    ...extraRows,
  ]);
}

describe('molecules', () => {
  it('are atoms for a distant Na and Cl', () => {
    expect(listLabels(perceiveTopology(DISTANT_SODIUM_AND_CHLORINE, 0))).toEqual(['Na', 'Cl•']);
  });

  it('take whole charges from the partial charges', () => {
    const topology = perceiveTopology(DISTANT_SODIUM_AND_CHLORINE, 0, {
      partialCharges: [0.8, -0.8],
    });

    expect(listLabels(topology)).toEqual(['Na⁺', 'Cl⁻']);
  });

  it('are ions for dissolved salt whose partial charges are 0', () => {
    const structure = parseTrustedXyz(getExample('salt-in-water').xyz);
    const partialCharges = structure.elements.map(() => 0);

    const labels = listLabels(perceiveTopology(structure, 0, { partialCharges }));

    expect(new Set(labels)).toEqual(new Set(['Na⁺', 'Cl⁻', 'H₂O']));
  });

  it('keep a doubly charged anion whose partial charges sum to −1', () => {
    const structure = getLibraryMolecule('Sodium carbonate').structure;
    const partialCharges = structure.elements.map(element => (element === 'O' ? -0.5 : 0.5));

    expect(listLabels(perceiveTopology(structure, 0, { partialCharges }))).toEqual(['Na₂CO₃']);
  });

  it('are formula units for a salt crystal', () => {
    expect(listLabels(perceiveExample('melting-salt'))).toEqual(new Array(18).fill('NaCl'));
  });

  it.each([
    ['[OH3+].O.[OH-]', ['H₃O⁺', 'H₂O', 'OH⁻']],
    ['CBr.[Cl-]', ['CH₃Br', 'Cl⁻']],
    ['O.[Na+]', ['H₂O', 'Na⁺']],
    ['O.C[C+](C)C', ['H₂O', '(CH₃)₃C⁺']],
    ['[O]N=O.[O]N=O', ['NO₂•', 'NO₂•']],
    ['[O]N=O.CC([O-])=O', ['NO₂•', 'CH₃COO⁻']],
    ['[OH].[Cl-]', ['OH•', 'Cl⁻']],
    ['O[O].[OH]', ['HO₂•', 'OH•']],
    ['CC(O)=O.[O-]S([O-])(=O)=O', ['CH₃COOH', 'SO₄²⁻']],
    ['O=C=O.[O-]C([O-])=O', ['CO₂', 'CO₃²⁻']],
    ['[O-][N+]([O-])=O.[O-]P([O-])([O-])=O', ['NO₃⁻', 'PO₄³⁻']],
  ])('share the total charge of %s as %j', (smiles, expected) => {
    expect(listLabels({ molecules: perceiveSmiles(smiles) })).toEqual(expected);
  });

  it('keep a salt and a distant anion as ions', () => {
    const structure = createStructure([
      ['Na', 0, 0, 0],
      ['Cl', 2.4, 0, 0],
      ['O', 0, 8, 0],
      ['H', 0, 9, 0],
    ]);

    expect(listLabels(perceiveTopology(structure, -1))).toEqual(['NaCl', 'OH⁻']);
  });

  it('give a shared proton to its nearest atom', () => {
    const structure = createWaterPair(2.4, ['H', -0.3, -0.9, 0], ['H', 1.25, 0, 0]);

    expect(listLabels(perceiveTopology(structure, 1))).toEqual(['H₂O', 'H₃O⁺']);
  });

  it('include the long bond of H₂⁺', () => {
    const structure = createStructure([
      ['H', 0, 0, 0],
      ['H', 1.06, 0, 0],
    ]);

    expect(listLabels(perceiveTopology(structure, 1))).toEqual(['H₂⁺']);
  });

  it('include a pair of sodium atoms', () => {
    const structure = createStructure([
      ['Na', 0, 0, 0],
      ['Na', 3.1, 0, 0],
    ]);

    expect(listLabels(perceiveTopology(structure, 0))).toEqual(['Na₂']);
  });
});

describe('contacts', () => {
  it('include a hydrogen bond from an O–H that points at an oxygen', () => {
    const { hydrogenBonds } = perceiveTopology(createWaterPair(2.9, ['H', 0.96, 0, 0]), 0);

    expect([...hydrogenBonds]).toEqual([5, 1]);
  });

  it('include no hydrogen bond from an O–H that points aside', () => {
    const { hydrogenBonds } = perceiveTopology(createWaterPair(2.6, ['H', 0.5, -0.82, 0]), 0);

    expect(hydrogenBonds).toHaveLength(0);
  });

  it('are ionic and not covalent in NaCl', () => {
    const { bonds, ionicContacts } = perceiveLibraryEntry('Sodium chloride');

    expect([[...bonds], [...ionicContacts]]).toEqual([[], [0, 1]]);
  });
});

describe('the key', () => {
  const getKey = (name: string) => perceiveLibraryEntry(name).molecules[0].key;

  it.each([
    ['Ethanol', 'Dimethyl ether'],
    ['cis-But-2-ene', 'trans-But-2-ene'],
    ['cis-Decalin', 'trans-Decalin'],
    ['Glucose', 'Galactose'],
  ])('tells %s from %s', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });

  it('tells apart ring systems whose atoms have the same neighbours', () => {
    const [fused, linked] = perceiveSmiles('N12CCCCN1CCCC2.N1(CCCC1)N1CCCC1');

    expect(fused.key).not.toBe(linked.key);
  });

  it.each(['Caffeine', 'Naphthalene', 'Acetate', 'Glucose'])(
    'of %s is that of its mirror image in any atom order',
    name => {
      const { elements, positions } = getLibraryStructure(getLibraryEntry(name));
      const mirroredPositions = positions.map(coordinate => -coordinate);
      const rows = elements.map((element, index): AtomRow => [
        element,
        ...getPosition(mirroredPositions, index),
      ]);

      fc.assert(
        fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), shuffledRows => {
          expect(
            perceiveTopology(createStructure(shuffledRows), getLibraryEntry(name).charge)
              .molecules[0].key
          ).toBe(getKey(name));
        }),
        { ...SEEDED, numRuns: 10 }
      );
    }
  );
});

describe('any atoms at any charge', () => {
  const samples = fc
    .sample(fc.tuple(generateStructures(24, 4), fc.integer({ min: -5, max: 5 })), {
      ...SEEDED,
      numRuns: 300,
    })
    .map(([structure, charge]) => ({ structure, charge, ...perceiveTopology(structure, charge) }));

  it('put each atom in one molecule', () => {
    for (const { structure, molecules } of samples) {
      expect(listAtomIndices(molecules)).toEqual([...structure.elements.keys()]);
    }
  });

  it('have formal charges that sum to the total', () => {
    for (const { charge, formalCharges } of samples) {
      expect(sumValues([...formalCharges])).toBe(charge);
    }
  });

  it('show exactly the pairs of the distance rule', () => {
    for (const { structure, bonds, ionicContacts } of samples) {
      expect(formatPairs([...bonds, ...ionicContacts])).toEqual(
        formatPairs(findBonds(structure).bonds)
      );
    }
  });
});
