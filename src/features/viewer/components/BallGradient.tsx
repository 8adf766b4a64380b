import { RadialGradient, Stop } from 'react-native-svg';

import type { ElementSymbol } from '@/src/chemistry/elements';

import { getElementShade } from '../thumbnail/elementShades';

interface BallGradientProps {
  id: string;
  element: ElementSymbol;
}

/** Shades an SVG circle as a ball lit from the upper left, like the atoms in the 3D view. */
export function BallGradient({ id, element }: BallGradientProps) {
  return (
    <RadialGradient id={id} cx="42%" cy="38%" r="68%" fx="34%" fy="28%">
      <Stop offset={0} stopColor={getElementShade(element, 0.7)} />
      <Stop offset={0.2} stopColor={getElementShade(element, 0.22)} />
      <Stop offset={0.5} stopColor={getElementShade(element, 0)} />
      <Stop offset={1} stopColor={getElementShade(element, -0.42)} />
    </RadialGradient>
  );
}
