import { collapseColumnPadding, findLineEnd } from '@/src/features/xyz/draftText';

it('collapses column padding and keeps signs aligned and lines in position', () => {
  const text = '   2\n\n  H       1.5      -2.5     0\n  H      -1.5 \t     2.5     0\n';

  expect(collapseColumnPadding(text)).toBe('2\n\nH  1.5 -2.5  0\nH -1.5  2.5  0\n');
});

it('finds the end of a line after mixed line breaks', () => {
  expect(findLineEnd('1\r\n\nXe 0 0 0\r\n', 3)).toBe(12);
});
