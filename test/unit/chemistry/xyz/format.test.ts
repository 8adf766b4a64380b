import { createStructure } from '@/src/chemistry/structure';
import { formatXyz } from '@/src/chemistry/xyz';

const hydrogenAtom = createStructure([['H', 0, 0, 0]]);

it('writes the count, the formula with the charge, and aligned columns of 6 decimals', () => {
  const structure = createStructure([
    ['H', 0, 0, 0.1234567],
    ['Cl', -1.25, 0, 0],
  ]);

  expect(formatXyz(structure, { charge: -1 }).split('\n')).toEqual([
    '2',
    'ClH charge=-1',
    'H   0.000000  0.000000  0.123457',
    'Cl -1.250000  0.000000  0.000000',
    '',
  ]);
});

it('writes no negative zero', () => {
  expect(formatXyz(createStructure([['H', -1e-9, 0, 0]]))).not.toContain('-');
});

it('keeps a comment on one line', () => {
  expect(formatXyz(hydrogenAtom, { comment: 'first\r\nsecond' })).toContain('\nfirst second\n');
});

it('writes extra vectors after the position', () => {
  expect(formatXyz(hydrogenAtom, { extraVectors: [[1, 2, 3]] })).toContain(
    '0.000000 1.000000 2.000000 3.000000\n'
  );
});
