import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/Colors';
import { MARK } from '@/constants/Mark';
import { useTheme } from '@/src/context/theme';

interface BondfireMarkProps {
  size?: number;
  /** The colour of the bonds and hydrogens. */
  color?: ColorName;
}

export function BondfireMark({ size = 30, color = 'text' }: BondfireMarkProps) {
  const tint = useTheme().colors[color];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK.viewBoxSize} ${MARK.viewBoxSize}`}
    >
      <Path d={MARK.bondsPath} fill="none" stroke={tint} strokeWidth={MARK.bondWidth} />
      <Path d={MARK.hydrogensPath} fill={tint} />
      <Path d={MARK.flamePath} fill={MARK.flameColor} />
      <Path d={MARK.flameCorePath} fill={MARK.flameCoreColor} />
    </Svg>
  );
}
