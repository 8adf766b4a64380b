import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import { BALL_SHADING } from '@/constants/ViewerColors';
import type { Structure } from '@/src/chemistry/structure';

import type { ViewSize } from '../camera/framing';
import { getElementShade } from '../thumbnail/elementShades';
import { computeThumbnailLayout, type Ball } from '../thumbnail/layout';

interface SpaceFillingDrawingProps {
  structure: Structure;
  size: ViewSize;
}

const ATOM_SCALE = 2.1;

/** One entry per depth slice, back to front. */
const SLICE_LIGHTNESS = [-0.5, -0.36, -0.22, -0.1, -0.03];

/** Rounds to 0.1 pt, which keeps the path data short. */
function roundCoordinate(value: number): number {
  return Math.round(10 * value) / 10;
}

function formatCircle(x: number, y: number, radius: number): string {
  const r = roundCoordinate(radius);
  const start = `M${roundCoordinate(x - r)} ${roundCoordinate(y)}`;
  return `${start}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0`;
}

function formatBall({ x, y, radius }: Ball): string {
  return formatCircle(x, y, radius);
}

function formatHighlight({ x, y, radius }: Ball): string {
  return formatCircle(x - 0.25 * radius, y - 0.3 * radius, 0.42 * radius);
}

function DepthSlice({ balls, lightness }: { balls: Ball[]; lightness: number }) {
  return Array.from(new Set(balls.map(ball => ball.element)), element => {
    const elementBalls = balls.filter(ball => ball.element === element);
    return (
      <Fragment key={element}>
        <Path
          d={elementBalls.map(formatBall).join('')}
          fill={getElementShade(element, lightness)}
          stroke={getElementShade(element, lightness - 0.35)}
          strokeWidth={0.16 * elementBalls[0].radius}
        />
        <Path
          d={elementBalls.map(formatHighlight).join('')}
          fill={BALL_SHADING.highlight}
          fillOpacity={0.35 * (1 + lightness) ** 2}
        />
      </Fragment>
    );
  });
}

/** SVG content for a large structure: two paths per element and depth slice, at any atom count. */
export function SpaceFillingDrawing({ structure, size }: SpaceFillingDrawingProps) {
  const { balls } = computeThumbnailLayout(structure, size, ATOM_SCALE);
  const sliceSize = Math.ceil(balls.length / SLICE_LIGHTNESS.length);
  return SLICE_LIGHTNESS.map((lightness, sliceIndex) => (
    <DepthSlice
      key={lightness}
      balls={balls.slice(sliceIndex * sliceSize, (sliceIndex + 1) * sliceSize)}
      lightness={lightness}
    />
  ));
}
