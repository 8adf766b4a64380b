import {
  findLibraryEntriesByFormula,
  findLibraryEntry,
  findMoleculeNames,
  getLibraryEntry,
  getLibraryStructure,
  listLibraryEntries,
} from '@/src/chemistry/library';
import { perceiveTopology } from '@/src/chemistry/topology';

it('has at least 500 different species', () => {
  expect(new Set(listLibraryEntries().map(entry => entry.smiles)).size).toBeGreaterThanOrEqual(500);
});

describe('findLibraryEntry', () => {
  it('finds each entry by every one of its names', () => {
    const ambiguousNames = listLibraryEntries().flatMap(entry =>
      [entry.name, ...entry.synonyms].filter(name => findLibraryEntry(name) !== entry)
    );

    expect(ambiguousNames).toEqual([]);
  });

  it.each([
    [' ETHANOIC  acid', 'Acetic acid'],
    ['propan 2 ol', 'Propan-2-ol'],
    ['sodium hydrogen carbonate', 'Sodium hydrogencarbonate'],
    ['alpha-glucose', 'α-Glucose'],
    ['bisulphate', 'Hydrogensulfate'],
    ['hydroxide ion', 'Hydroxide'],
    ['(-)-limonene', '(S)-Limonene'],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(findLibraryEntry(text)?.name).toBe(expectedName);
  });

  it('finds nothing for a part of a name', () => {
    expect(findLibraryEntry('ethano')).toBeUndefined();
  });
});

describe('findLibraryEntriesByFormula', () => {
  it.each([
    ['C2H5OH', ['Ethanol']],
    ['C₂H₆O', ['Ethanol', 'Dimethyl ether']],
    ['NO2', ['Nitrogen dioxide']],
    ['NO2-', ['Nitrite']],
    ['SO4 2-', ['Sulfate']],
    ['SO₄²⁻', ['Sulfate']],
    ['SO4', ['Sulfate']],
    ['(CH3)3C+', ['tert-Butyl cation']],
    ['CH3CH2CHO', ['Propanal']],
    ['CH3COOCH2CH3', ['Ethyl ethanoate']],
    ['CH3CH2COOCH3', ['Methyl propanoate']],
    ['CH3CH(CH3)CH2OH', ['2-Methylpropan-1-ol']],
    ['NaClO', ['Sodium hypochlorite']],
    ['CH3NC', []],
    ['HNC', []],
    ['C6H5CH2CHO', []],
    ['H2O+', []],
    ['(H2O', []],
    ['XeF4', []],
    ['((C999)999)999', []],
  ])('reads %s as %j', (text, expectedNames) => {
    expect(findLibraryEntriesByFormula(text).map(entry => entry.name)).toEqual(expectedNames);
  });
});

describe('findMoleculeNames', () => {
  function findNamesOfMirrorImage(name: string) {
    const entry = getLibraryEntry(name);
    const { elements, positions } = getLibraryStructure(entry);
    const mirrorImage = { elements: [...elements].reverse(), positions: positions.reverse() };
    return findMoleculeNames(perceiveTopology(mirrorImage, entry.charge).molecules[0].key);
  }

  it.each(['Ethanol', 'Dimethyl ether', 'Nitrite', 'cis-But-2-ene', 'Galactose', 'Sodium sulfate'])(
    'names %s whatever the order of its atoms',
    name => {
      expect(findNamesOfMirrorImage(name)?.name).toBe(name);
    }
  );

  it('gives no name that belongs to one mirror image', () => {
    expect(findNamesOfMirrorImage('(R)-Carvone')).toEqual({ name: 'Carvone', synonyms: [] });
  });

  it('finds nothing for an unknown key', () => {
    expect(findMoleculeNames('unknown')).toBeUndefined();
  });
});
