import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/Colors';
import { useTheme } from '@/src/context/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Playback icons are solid, and Feather has outlines only. The paths use its 24-unit grid. */
const SOLID_PATHS: Partial<Record<IconName, string>> = {
  play: 'M6.5 4 20 12 6.5 20Z',
  pause: 'M6 4.5h3.5v15H6ZM14.5 4.5H18v15h-3.5Z',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const tint = useTheme().colors[color];
  const solidPath = SOLID_PATHS[name];

  if (solidPath === undefined) {
    return <Feather aria-hidden name={name} size={size} color={tint} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={solidPath} fill={tint} stroke={tint} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
