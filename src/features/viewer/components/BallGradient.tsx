import { RadialGradient, Stop } from 'react-native-svg';

import type { ElementSymbol } from '@/src/chemistry/elements';

import { getElementShade } from '../thumbnail/elementShades';

/** Each stop is an offset and a lightness. */
const PLAIN_SHADING = {
  focus: { fx: '34%', fy: '28%' },
  stops: [
    [0, 0.7],
    [0.2, 0.22],
    [0.5, 0],
    [1, -0.42],
  ],
};

const LABELLED_SHADING = {
  focus: { fx: '28%', fy: '20%' },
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
  const { focus, stops } = isLabelled ? LABELLED_SHADING : PLAIN_SHADING;

  return (
    <RadialGradient id={id} cx="42%" cy="38%" r="68%" {...focus}>
      {stops.map(([offset, lightness]) => (
        <Stop key={offset} offset={offset} stopColor={getElementShade(element, lightness)} />
      ))}
    </RadialGradient>
  );
}
