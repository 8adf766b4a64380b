import { Fragment, useId } from 'react';
import { Circle, Defs, Line } from 'react-native-svg';

import type { Structure } from '@/src/chemistry/structure';
import { perceiveTopology } from '@/src/chemistry/topology';

import type { ViewSize } from '../camera/framing';
import { getElementShade } from '../thumbnail/elementShades';
import { listHalfSticks, type HalfStick } from '../thumbnail/halfSticks';
import { computeThumbnailLayout } from '../thumbnail/layout';
import { BallGradient } from './BallGradient';

interface BallAndStickDrawingProps {
  structure: Structure;
  charge: number;
  size: ViewSize;
}

const ATOM_SCALE = 1.1;

/** In points. The outline separates a ball from a tile of a similar colour. */
const MAX_OUTLINE_WIDTH = 0.5;

/** In points: a narrower stick is one flat line. */
const MIN_SHADED_STICK_WIDTH = 4;

/** Nested strokes that approximate a lit cylinder. */
const SHADED_STROKES = [
  { widthFraction: 1, lightness: -0.4 },
  { widthFraction: 0.78, lightness: -0.1 },
  { widthFraction: 0.34, lightness: 0.14 },
];
const FLAT_STROKES = [{ widthFraction: 1, lightness: 0.12 }];
const DASHED_STROKES = [{ widthFraction: 1, lightness: 0.6 }];

function Stick({ element, start, end, width, isDashed }: HalfStick) {
  const solidStrokes = width < MIN_SHADED_STICK_WIDTH ? FLAT_STROKES : SHADED_STROKES;
  return (isDashed ? DASHED_STROKES : solidStrokes).map(({ widthFraction, lightness }) => (
    <Line
      key={widthFraction}
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={getElementShade(element, lightness)}
      strokeWidth={widthFraction * width}
      strokeDasharray={isDashed ? [1.6 * width, width] : undefined}
    />
  ));
}

/** SVG content for a small structure: a shaded circle per atom, painted back to front. */
export function BallAndStickDrawing({ structure, charge, size }: BallAndStickDrawingProps) {
  const idPrefix = useId();
  const topology = perceiveTopology(structure, charge);
  const layout = computeThumbnailLayout(structure, size, ATOM_SCALE, topology.formalCharges);
  const halfSticks = listHalfSticks(topology, layout);
  return (
    <>
      <Defs>
        {Array.from(new Set(structure.elements), element => (
          <BallGradient key={element} id={idPrefix + element} element={element} />
        ))}
      </Defs>
      {layout.balls.map(({ atomIndex, element, x, y, radius }, ballIndex) => (
        <Fragment key={atomIndex}>
          {halfSticks[ballIndex].map((halfStick, stickIndex) => (
            <Stick key={stickIndex} {...halfStick} />
          ))}
          <Circle
            cx={x}
            cy={y}
            r={radius}
            fill={`url(#${idPrefix}${element})`}
            stroke={getElementShade(element, -0.55)}
            strokeWidth={Math.min(0.12 * radius, MAX_OUTLINE_WIDTH)}
          />
        </Fragment>
      ))}
    </>
  );
}
