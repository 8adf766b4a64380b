import { render, screen } from '@testing-library/react-native';
import { Circle, Line, Path } from 'react-native-svg';

import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';
import { createLatticeRows } from '@/test/support/chemistry';
import { WATER_ROWS } from '@/test/support/viewer';

function renderThumbnail(rows: AtomRow[]): void {
  render(<StructureThumbnail structure={createStructure(rows)} width={64} height={64} />);
}

it('draws water as three balls and two two-tone sticks', () => {
  renderThumbnail(WATER_ROWS);

  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(3);
  expect(new Set(screen.UNSAFE_getAllByType(Line).map(line => line.props.x1)).size).toBe(4);
});

it('draws N₂ with three two-tone sticks', () => {
  renderThumbnail([
    ['N', 0, 0, 0],
    ['N', 1.1, 0, 0],
  ]);

  expect(new Set(screen.UNSAFE_getAllByType(Line).map(line => line.props.x1)).size).toBe(6);
});

it('keeps every ball inside the tile', () => {
  renderThumbnail(createLatticeRows(27, 5));

  for (const { props } of screen.UNSAFE_getAllByType(Circle)) {
    expect(Math.min(props.cx, props.cy) - props.r).toBeGreaterThan(0);
    expect(Math.max(props.cx, props.cy) + props.r).toBeLessThan(64);
  }
});

it('draws 300 atoms of one element with ten paths', () => {
  renderThumbnail(createLatticeRows(300));

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(10);
});

it('draws no ball for an empty structure', () => {
  renderThumbnail([]);

  expect(screen.UNSAFE_queryAllByType(Circle)).toEqual([]);
});
