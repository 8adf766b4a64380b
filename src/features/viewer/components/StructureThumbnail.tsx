import { memo } from 'react';
import Svg from 'react-native-svg';

import type { Structure } from '@/src/chemistry/structure';

import { BallAndStickDrawing } from './BallAndStickDrawing';
import { SpaceFillingDrawing } from './SpaceFillingDrawing';

interface StructureThumbnailProps {
  structure: Structure;
  /** The total charge, which the bond orders depend on. Default 0. */
  charge?: number;
  width: number;
  height: number;
}

/** Above this, sticks are too thin to see, and a native view per atom slows a list down. */
const MAX_BALL_AND_STICK_ATOM_COUNT = 48;

/** A picture of `structure` on a transparent background, in its most open orientation. */
export const StructureThumbnail = memo(function StructureThumbnail({
  structure,
  charge = 0,
  width,
  height,
}: StructureThumbnailProps) {
  const isSmall = structure.elements.length <= MAX_BALL_AND_STICK_ATOM_COUNT;
  const size = { width, height };
  return (
    <Svg width={width} height={height} aria-hidden>
      {isSmall ? (
        <BallAndStickDrawing structure={structure} charge={charge} size={size} />
      ) : (
        <SpaceFillingDrawing structure={structure} size={size} />
      )}
    </Svg>
  );
});
