import { createStructure } from '@/src/chemistry/structure';
import {
  canRepairHeader,
  describeXyzError,
  formatXyz,
  parseTrustedXyz,
  parseXyz,
  repairHeader,
  type XyzError,
} from '@/src/chemistry/xyz';
import { COUNT_MISMATCH_XYZ, HEADERLESS_XYZ, WATER_XYZ } from '@/test/fixtures/xyz';
import { createLatticeRows } from '@/test/support/chemistry';

function getErrors(text: string): XyzError[] {
  const result = parseXyz(text);
  return result.ok ? [] : result.errors;
}

function getMessages(text: string): string[] {
  return getErrors(text).map(error => describeXyzError(error).message);
}

it.each([
  ['Line 1: there are no atoms', ' \n'],
  ['Line 2: there are no atoms', '\n0\n\n'],
  ['Line 1: “water” is not an atom count', `water\n${WATER_XYZ}`],
  ['Line 1: “1 1” is not an atom count', '1 1\nH 0 0 0\nH 1 0 0'],
  ['Line 1: the header is missing', HEADERLESS_XYZ],
  ['Line 2: the comment line is missing', `3\n${HEADERLESS_XYZ}`],
  ['Line 1: count mismatch, says 4 atoms but lists 3', COUNT_MISMATCH_XYZ],
  ['Line 1: count mismatch, says 1 atom but lists 3', `1\n\n${HEADERLESS_XYZ}`],
  ['Line 1: count mismatch, says 4 atoms but lists 3', `4\n${HEADERLESS_XYZ}`],
  ['Line 1: count mismatch, says 2 atoms but lists 3', `2\n${HEADERLESS_XYZ}`],
  ['Line 2: the coordinates are in bohr', WATER_XYZ.replace('water', 'water (bohr)')],
  ['Line 1: more than 300 atoms (301)', formatXyz(createStructure(createLatticeRows(301)))],
  ['Line 3: the line is too long', `1\n\nH${' 0'.repeat(100_000)}`],
  ['Line 1: more than 300 atoms', 'H 0 0 0\n'.repeat(400)],
  [
    'Line 1: count mismatch, says 3 atoms but lists more than 300',
    `3\n\n${'H 0 0 0\n'.repeat(400)}`,
  ],
  ['Line 6: unexpected text “END”', `${WATER_XYZ}END`],
  ['Line 2: unsupported charge “6”', '1\ncharge=6\nI 0 0 0'],
  ['Line 2: unsupported charge “1-”', '1\ncharge=1-\nI 0 0 0'],
  ['Line 2: charge +2 removes more electrons than these atoms have', '1\ncharge=2\nH 0 0 0'],
  ['Line 3: expected an element and three coordinates', '1\n\nH 0 0'],
  ['Line 3: a coordinate is beyond ±10,000 Å', '1\n\nH 0 -10000.1 0'],
  ['Line 4: a coordinate is beyond ±10,000 Å', '2\n\nH 0 0 0\nH 1e999 0 0'],
  ['Line 5: closer than 0.5 Å to the atom on line 3', '3\n\nH 0 0 0\nH 2 0 0\nH 0 0.49 0'],
  ['Line 1: this is not plain UTF-8 text', Buffer.from(WATER_XYZ, 'utf16le').toString()],
  ['Line 1: the text is larger than 5 MB', WATER_XYZ.padEnd(5_000_001)],
])('reports "%s"', (message, text) => {
  expect(getMessages(text)).toEqual([message]);
});

it.each(['Xe', 'FE', 'Cu1', 'OT', 'H2O', '26', 'constructor'])('rejects the element %s', symbol => {
  expect(getErrors(`1\n\n${symbol} 0 0 0`)).toEqual([{ code: 'unknownElement', line: 3, symbol }]);
});

it.each(['1.5abc', 'NaN', 'Infinity', '0x10', '1.2.3', '1,000.5', '1e', '-'])(
  'rejects the coordinate %s',
  token => {
    expect(getErrors(`1\n\nH 0 ${token} 0`)).toEqual([
      { code: 'invalidCoordinate', line: 3, token },
    ]);
  }
);

it('accepts exactly 300 atoms', () => {
  expect(getErrors(formatXyz(createStructure(createLatticeRows(300))))).toEqual([]);
});

it('does not take atoms from the second frame to complete the first', () => {
  expect(getErrors(COUNT_MISMATCH_XYZ + WATER_XYZ)).toMatchObject([{ code: 'countMismatch' }]);
});

it('accepts two atoms exactly 0.5 Å apart', () => {
  expect(getErrors('3\n\nH 0 0.2 0\nH 0 0.7 0\nH 5 0 0')).toEqual([]);
});

it.each(['\n', '\r\n', '\r'])('counts blank lines that end in %j in line numbers', lineBreak => {
  const text = ['', ' ', '1', '', 'Xe 0 0 0'].join(lineBreak);

  expect(getErrors(text)).toMatchObject([{ line: 5 }]);
});

it('lists at most 20 errors', () => {
  expect(getErrors(`50\n\n${'Xe 0 0 0\n'.repeat(50)}`)).toHaveLength(20);
});

it('truncates a long token in a message', () => {
  expect(getMessages('x'.repeat(500))).toEqual([
    `Line 1: “${'x'.repeat(20)}…” is not an atom count`,
  ]);
});

it.each([
  ['header', `\n${HEADERLESS_XYZ}`],
  ['comment line', `3\n${HEADERLESS_XYZ}`],
])('repairs a missing %s', (_part, text) => {
  const [error] = getErrors(text).filter(canRepairHeader);

  expect(parseTrustedXyz(repairHeader(text, error))).toEqual(parseTrustedXyz(WATER_XYZ));
});
