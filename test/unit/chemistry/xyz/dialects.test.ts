import { createStructure } from '@/src/chemistry/structure';
import { parseTrustedXyz, parseXyz } from '@/src/chemistry/xyz';

const ATOM_LINES = 'H 0 0 0\nCl -1.25 0.5 0\n';
const PLAIN = `2\ncomment\n${ATOM_LINES}`;
const structure = createStructure([
  ['H', 0, 0, 0],
  ['Cl', -1.25, 0.5, 0],
]);

it.each([
  ['plain text', PLAIN],
  ['no final line break', PLAIN.trim()],
  ['CRLF', PLAIN.replaceAll('\n', '\r\n')],
  ['CR', PLAIN.replaceAll('\n', '\r')],
  ['a BOM', `\uFEFF${PLAIN}`],
  ['tabs', PLAIN.replaceAll(' ', '\t')],
  ['non-breaking spaces', PLAIN.replaceAll(' ', '\u00A0')],
  ['indented lines', PLAIN.replace(/^/gm, '   ')],
  ['blank lines before and after', `\n \n${PLAIN}\n\t\n`],
  ['a remark after the count', `2 atoms\n\n${ATOM_LINES}`],
  ['an empty comment', `2\n\n${ATOM_LINES}`],
  ['a comment that is a number', `2\n7\n${ATOM_LINES}`],
  ['a comment that resembles an atom', `2\ncell 9 9 9\n${ATOM_LINES}`],
  ['a comment that is a row of numbers', `2\n1 0.5 -460.1 300\n${ATOM_LINES}`],
  ['upper case', PLAIN.toUpperCase()],
  ['lower case', PLAIN.toLowerCase()],
  ['atomic numbers', '2\n\n1 0 0 0\n17 -1.25 0.5 0'],
  ['numbered labels', '2\n\nH1 0 0 0\nCl_12 -1.25 0.5 0'],
  ['extra columns', '2\n\nH 0 0 0 0.2 ACID\nCl -1.25 0.5 0 -0.2 ACID'],
  ['extended XYZ', `2\nProperties=species:S:1:pos:R:3 pbc="F F F"\n${ATOM_LINES}`],
  [
    'extended XYZ with reordered columns',
    '2\nProperties=id:I:1:species:S:1:velo:R:3:pos:R:3\n5 H 7 7 7 0 0 0\n6 Cl 9 9 9 -1.25 0.5 0',
  ],
  ['E exponents', '2\n\nH 0e0 0E+00 0\nCl -1.25E+00 5e-1 0'],
  ['D exponents', '2\n\nH 0.d0 0 0\nCl -0.125D+01 5.0d-1 0'],
  ['a plus sign and a bare decimal point', '2\n\nH +0 0. .0\nCl -1.25 +.5 0'],
  ['a Unicode minus', PLAIN.replace('-', '\u2212')],
  ['decimal commas', PLAIN.replaceAll('.', ',')],
])('reads %s', (_dialect, text) => {
  expect(parseXyz(text)).toMatchObject({ ok: true, structure, frameCount: 1 });
});

it('loads the first of several frames and counts them', () => {
  const laterFrame = '1\n\nXe 9 9 9\n';

  expect(parseXyz(PLAIN + laterFrame + laterFrame)).toMatchObject({ structure, frameCount: 3 });
});

it.each([
  ['CRLF', PLAIN.repeat(2).replaceAll('\n', '\r\n')],
  ['comments that are step numbers', `2\n0\n${ATOM_LINES}2\n100\n${ATOM_LINES}`],
  ['a last frame that ends after its header', `${PLAIN.repeat(2)}2\ncomment\n`],
])('counts two frames in a trajectory with %s', (_dialect, text) => {
  expect(parseXyz(text)).toMatchObject({ structure, frameCount: 2 });
});

it.each([
  ['charge=-1', -1],
  ['charge=-1=', -1],
  ['energy=-3.5 Charge = +2, spin=1', 2],
  ['charge="1.0"', 1],
  ['Charge: -1, Multiplicity: 1', -1],
  ['largest charge: 0.4', null],
  ['partial_charge=0.4', null],
  ['no charge given', null],
])('reads the charge in the comment %s as %s', (comment, charge) => {
  expect(parseXyz(`2\n${comment}\n${ATOM_LINES}`)).toMatchObject({ ok: true, charge });
});

describe('parseTrustedXyz', () => {
  it('accepts distances that only a run produces', () => {
    expect(parseTrustedXyz('3\n\nH 0 0 0\nH 0.45 0 0\nH 20000 0 0').elements).toHaveLength(3);
  });

  it('throws on malformed text', () => {
    expect(() => parseTrustedXyz('1\n\nXe 0 0 0')).toThrow('Line 3: unknown element “Xe”');
  });
});
