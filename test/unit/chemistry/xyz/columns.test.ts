import { createStructure } from '@/src/chemistry/structure';
import { parseXyz } from '@/src/chemistry/xyz';

const HYDROGEN_CYANIDE = createStructure([
  ['H', 0.1, 0.2, -1.06],
  ['C', 0.1, 0.2, 0],
  ['N', 0.1, 0.2, 1.15],
]);

const ROWS = [
  { serial: 1, symbol: 'H', atomicNumber: 1, mass: 1.008, charge: 0.25, xyz: '0.10 0.20 -1.06' },
  { serial: 2, symbol: 'C', atomicNumber: 6, mass: 12.011, charge: 0.1, xyz: '0.10 0.20 0.00' },
  { serial: 3, symbol: 'N', atomicNumber: 7, mass: 14.007, charge: -0.35, xyz: '0.10 0.20 1.15' },
];

type RowFormatter = (row: (typeof ROWS)[number]) => string;

function formatTable(formatRow: RowFormatter, separator = '\n') {
  return `3\n\n${ROWS.map(formatRow).join(separator)}`;
}

it.each<[string, RowFormatter]>([
  ['a nuclear charge before x', row => `${row.symbol} ${row.atomicNumber}.0 ${row.xyz}`],
  ['a mass before x', row => `${row.symbol} ${row.mass} ${row.xyz}`],
  ['a freeze flag before x', row => `${row.symbol} ${row.serial === 2 ? -1 : 0} ${row.xyz}`],
  ['a freeze flag on one atom', row => `${row.symbol} ${row.serial === 2 ? -1 : ''} ${row.xyz}`],
  ['a serial number before x', row => `${row.symbol} ${row.serial} ${row.xyz}`],
  ['a serial number before the symbol', row => `${row.serial} ${row.symbol} ${row.xyz}`],
  ['a Gaussian orientation table', row => `${row.serial} ${row.atomicNumber} 0 ${row.xyz}`],
  ['a partial charge after z', row => `${row.symbol} ${row.xyz} ${row.charge}`],
  ['a flag after z', row => `${row.symbol} ${row.xyz} 0`],
  ['a label after z', row => `${row.symbol} ${row.xyz} ${row.symbol}${row.serial}`],
  ['commas and spaces', row => `${row.symbol} ${row.xyz}`.replaceAll(' ', ', ')],
  ['bare commas', row => `${row.symbol} ${row.xyz}`.replaceAll(' ', ',')],
  ['semicolons', row => `${row.symbol} ${row.xyz} `.replaceAll(' ', ';').replaceAll('.', ',')],
  ['quoted cells', row => `"${row.symbol} ${row.xyz}"`.replaceAll('.', ',').replaceAll(' ', '","')],
  ['Markdown cells', row => ` ${row.symbol} ${row.xyz} `.replaceAll(' ', ' | ')],
])('finds the coordinates with %s', (_layout, formatRow) => {
  expect(parseXyz(formatTable(formatRow))).toMatchObject({ structure: HYDROGEN_CYANIDE });
});

it.each<[string, RowFormatter]>([
  ['symbols', row => `${row.symbol} ${row.xyz}`],
  ['serial numbers', row => `${row.serial} ${row.symbol} ${row.xyz}`],
  ['atomic numbers', row => `${row.atomicNumber} ${row.xyz}`],
])('reads several atoms with %s on one line', (_layout, formatRow) => {
  expect(parseXyz(formatTable(formatRow, ' '))).toMatchObject({ structure: HYDROGEN_CYANIDE });
});

it.each([
  ['whole numbers that may be flags', '2\n\nH 0 0 0 0.2\nCl 0 0 1.27 -0.2'],
  ['numbers that may be a second atom', '1\n\n1 0 0 0 1 0 0 0.74'],
  ['a partial charge before x', '2\n\nH 0.9 0.0 0.0 0.0\nF -0.9 0.0 0.0 0.92'],
])('refuses %s as ambiguous', (_layout, text) => {
  expect(parseXyz(text)).toEqual({ ok: false, errors: [{ code: 'ambiguousColumns', line: 3 }] });
});

it.each([
  ['an empty cell', '1\n\nH;;0,1;0,2;0,3', 'invalidCoordinate'],
  ['decimal commas between commas', '1\n\nH,1,25,0,50,2,75', 'missingCoordinates'],
  ['a truncated second atom', '2\n\nH 0.0 0.0 0.0 H 0.0 0.7', 'missingCoordinates'],
])('refuses a line with %s', (_fault, text, code) => {
  expect(parseXyz(text)).toMatchObject({ errors: [{ code, line: 3 }] });
});
