import { describeFormatError, parseText } from '@/src/chemistry/formats';
import { createStructure } from '@/src/chemistry/structure';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import {
  HYDROXIDE_GAUSSIAN,
  HYDROXIDE_ORCA,
  HYDROXIDE_PDB,
  HYDROXIDE_TABLE,
} from '@/test/fixtures/formats';
import { COUNT_MISMATCH_XYZ, HEADERLESS_XYZ, WATER_XYZ, XENON_XYZ } from '@/test/fixtures/xyz';

const hydroxide = createStructure([
  ['O', -100.5, -200.25, 0.125],
  ['H', -100.5, -200.25, 1.095],
]);
const FENCE = '```';

describe.each([
  ['pdb', HYDROXIDE_PDB],
  ['gaussian', HYDROXIDE_GAUSSIAN],
  ['orca', HYDROXIDE_ORCA],
  ['table', HYDROXIDE_TABLE],
])('the %s format', (format, text) => {
  it.each([
    ['as written', text],
    ['with a BOM and CRLF', `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['with collapsed spaces', text.replace(/ +/g, ' ')],
    ['double-spaced', text.replaceAll('\n', '\n\n')],
  ])('gives its atoms and charge %s', (_variant, variantText) => {
    expect(parseText(variantText)).toMatchObject({ format, structure: hydroxide, charge: -1 });
  });
});

it.each([
  ['a code block within a message', `Here it is:\n${FENCE}xyz\n${WATER_XYZ}${FENCE}\nEnjoy!`],
  ['a title above the count', `Lesson 3\n\n${WATER_XYZ}`],
  [
    'headed columns in another order',
    `X (Å),Y (Å),Z (Å),Element\n${HEADERLESS_XYZ.replace(/(\w) (.*)/g, '$2 $1').replaceAll(' ', ',')}`,
  ],
  ['lost line breaks', HEADERLESS_XYZ.replaceAll('\n', ' ')],
])('reads water from text with %s', (_variant, text) => {
  expect(parseText(text)).toMatchObject({ structure: parseTrustedXyz(WATER_XYZ), charge: 0 });
});

it('reads a charge that follows the atoms', () => {
  expect(parseText('geometry\nO 0 0 0\nH 0 0 0.97\nend\ncharge -1')).toMatchObject({ charge: -1 });
});

it.each([
  ['Line 1: the header is missing', HEADERLESS_XYZ],
  ['Line 2: count mismatch, says 4 atoms but lists 3', `Lesson 3\n${COUNT_MISMATCH_XYZ}`],
  ['Line 6: unknown element “Xe”', `Try:\n${FENCE}\n${XENON_XYZ}${FENCE}`],
  ['Line 2: expected an element and three coordinates', 'water\nO 0.0\nH 0 0.8 0.5\nH 0 -0.8 0.5'],
  [
    'Line 6: a second block of coordinates starts',
    `first\n${HEADERLESS_XYZ}second\n${HEADERLESS_XYZ}`,
  ],
  ['Line 1: the coordinates are in bohr', HYDROXIDE_ORCA.replace('HF', 'Bohrs')],
  ['Line 2: unsupported charge “-7”', HYDROXIDE_ORCA.replace('-1 1', '-7 1')],
  ['Line 1: more than 300 atoms', `title\n${'H 0 0 0\n'.repeat(301)}`],
  ['This text is too long to be one structure', 'SCF cycle\n'.repeat(2000) + HEADERLESS_XYZ],
  ['There are no atoms in this text', 'Dear class,\nsee you tomorrow.'],
  ['Bondfire cannot read an InChI', 'InChI=1S/H2O/h1H2'],
  ['Bondfire cannot read MOL2 files', '@<TRIPOS>MOLECULE\nwater\n 3 2 0 0 0'],
  ['Bondfire cannot read CIF files', 'data_ice\nloop_\n_atom_site_label\nO1 0.33 0.67 0.06'],
  ['Bondfire cannot read a Z-matrix', 'O\nH 1 0.96\nH 1 0.96 2 104.5'],
  ['Bondfire cannot read Turbomole files', '$coord\n0 0 0 h\n0 0 1.4 h\n$end'],
  ['Bondfire cannot read MOPAC input', 'PM7\nhydrogen\n\nH 0.0 1 0.0 1 0.0 1\nH 0.0 1 0.6 1 0.4 1'],
  ['Bondfire cannot read GAMESS input with symmetry', ' $DATA\nH2\nDnh 4\n\nH 1.0 0.0 0.0 0.37'],
  ['Bondfire cannot read coordinates in pm or nm', 'Atom x/pm y/pm z/pm\nH 0 0 0\nH 0 0 74'],
  ['Bondfire cannot read fractional coordinates', 'Atom x/a y/b z/c\nNa 0 0 0\nCl 0.5 0.5 0.5'],
])('reports "%s"', (message, text) => {
  const result = parseText(text);

  expect(result.ok ? [] : result.errors.map(error => describeFormatError(error).message)).toEqual([
    message,
  ]);
});

describe('PDB', () => {
  const [, oxygenRecord, hydrogenRecord] = HYDROXIDE_PDB.split('\n');

  it('loads the first of several models', () => {
    const model = `MODEL\n${oxygenRecord}\n${hydrogenRecord}\nENDMDL\n`;

    expect(parseText(model.repeat(3))).toMatchObject({ structure: hydroxide, frameCount: 3 });
  });

  it('keeps the first of an atom’s alternate locations', () => {
    const locations = ['A', 'B'].map(letter =>
      hydrogenRecord.replace('HO   OH', `HO ${letter} OH`)
    );

    expect(parseText([oxygenRecord, ...locations].join('\n'))).toMatchObject({
      structure: hydroxide,
    });
  });

  it.each([
    [' CA ', 'C'],
    ['CL1 ', 'Cl'],
    ['NA  ', 'Na'],
    ['HD21', 'H'],
    ['1HB ', 'H'],
  ])('reads the atom name "%s" as %s without an element field', (name, element) => {
    const record = `ATOM      1 ${name} ALA A   1       0.000   0.000   0.000`;

    expect(parseText(record)).toMatchObject({ structure: { elements: [element] } });
  });

  it('does not read calcium as carbon', () => {
    const record = 'HETATM    1 CA    CA A   1       0.000   0.000   0.000';

    expect(parseText(record)).toMatchObject({ errors: [{ code: 'unknownElement', symbol: 'CA' }] });
  });

  it('refuses a protein', () => {
    expect(parseText(`${oxygenRecord}\n`.repeat(5000))).toMatchObject({
      errors: [{ code: 'tooManyAtoms' }],
    });
  });
});
