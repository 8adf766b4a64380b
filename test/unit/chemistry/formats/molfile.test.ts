import { parseText } from '@/src/chemistry/formats';
import { LACTATE_MOL, LACTATE_V3000 } from '@/test/fixtures/formats';

const LACTATE_TABLE = {
  is3d: false,
  atoms: [
    { element: 'C', position: [-1.299, -0.75, 0] },
    { element: 'C' },
    { element: 'O' },
    { element: 'C' },
    { element: 'O', formalCharge: 0 },
    { element: 'O', formalCharge: -1 },
  ],
  bonds: [
    { atomIndices: [0, 1], type: 'single' },
    { atomIndices: [1, 2], type: 'wedgeUp' },
    { atomIndices: [1, 3], type: 'single' },
    { atomIndices: [3, 4], type: 'double' },
    { atomIndices: [3, 5], type: 'single' },
  ],
};

it.each([
  ['V2000', LACTATE_MOL],
  ['V3000', LACTATE_V3000],
  ['a number as its title', LACTATE_MOL.replace('lactate', '5460161')],
  ['a lost title line', LACTATE_MOL.replace('lactate\n', '')],
  ['no version', LACTATE_MOL.replace(' V2000', '')],
  ['collapsed spaces and CRLF', LACTATE_MOL.replace(/ +/g, ' ').replaceAll('\n', '\r\n')],
  [
    'the charge in the atom block',
    LACTATE_MOL.replace(/M {2}CHG.*\n/, '').replace(/(2\.5980.*O {3}0 {2})0/, '$15'),
  ],
])('reads a MOL file with %s', (_variant, text) => {
  expect(parseText(text)).toMatchObject({ format: 'mol', notation: LACTATE_TABLE });
});

it('reads the first molecule of an SDF file and counts the others', () => {
  const record = `${LACTATE_MOL}> <ID>\n7\n\n$$$$\n`;

  expect(parseText(record.repeat(3))).toMatchObject({
    format: 'sdf',
    notation: LACTATE_TABLE,
    frameCount: 3,
  });
});

it('separates three-digit atom numbers that touch', () => {
  const atomLines = Array.from({ length: 101 }, (_, index) => `${index} 0 0 C\n`).join('');
  const text = `\n\n\n101  1  0  0999 V2000\n${atomLines} 99101  1  0\nM  END`;

  expect(parseText(text)).toMatchObject({ notation: { bonds: [{ atomIndices: [98, 100] }] } });
});

it.each([
  ['truncatedMolfile', 4, LACTATE_MOL.slice(0, LACTATE_MOL.indexOf('M  CHG'))],
  ['truncatedMolfile', 4, LACTATE_MOL.replace('  4  6  1  0\n', '')],
  ['tooManyAtoms', 4, LACTATE_MOL.replace('  6  5', '301305')],
  ['unknownElement', 7, LACTATE_MOL.replace(' O ', ' Fe')],
  ['unknownElement', 5, LACTATE_MOL.replace('M  CHG', 'A    1\nNO2\nM  CHG')],
  ['invalidBond', 15, LACTATE_MOL.replace('  4  6  1', '  4  7  1')],
  ['invalidBond', 15, LACTATE_MOL.replace('  4  6  1', '  4  6  8')],
  ['invalidProperty', 13, LACTATE_V3000.replace('CHG=-1', 'CHG=x')],
])('reports %s on line %d', (code, line, text) => {
  expect(parseText(text)).toMatchObject({ errors: [{ code, line }] });
});
