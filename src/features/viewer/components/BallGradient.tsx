import { RadialGradient, Stop } from 'react-native-svg';

import type { ElementSymbol } from '@/src/chemistry/elements';

import { getElementShade } from '../thumbnail/elementShades';

/**
 * The highlight is the circle's centre, because Android ignores a gradient's `fx` and `fy`. Each
 * stop is an offset and a lightness.
 */
const PLAIN_SHADING = {
  circle: { cx: '35%', cy: '29%', r: '78%' },
  stops: [
    [0, 0.7],
    [0.2, 0.22],
    [0.5, 0],
    [1, -0.42],
  ],
};

const LABELLED_SHADING = {
  circle: { cx: '29%', cy: '21%', r: '88%' },
  stops: [
    [0, 0.7],
    [0.1, 0.28],
    [0.26, 0],
    [0.5, -0.04],
    [1, -0.42],
  ],
};

interface BallGradientProps {
  id: string;
  element: ElementSymbol;
  /** Keeps the highlight off the centre, where it would lower a label's contrast. */
  isLabelled?: boolean;
}

/** Shades an SVG circle as a ball lit from the upper left, like the atoms in the 3D view. */
export function BallGradient({ id, element, isLabelled }: BallGradientProps) {
  const { circle, stops } = isLabelled ? LABELLED_SHADING : PLAIN_SHADING;

  return (
    <RadialGradient id={id} {...circle}>
      {stops.map(([offset, lightness]) => (
        <Stop key={offset} offset={offset} stopColor={getElementShade(element, lightness)} />
      ))}
    </RadialGradient>
  );
}
