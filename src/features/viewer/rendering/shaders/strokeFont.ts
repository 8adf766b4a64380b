import { formatFloat } from './common';

/** Each stroke is a GLSL expression for its distance from `point`. Capitals span y = ±1. */
interface Glyph {
  halfWidth: number;
  strokes: string[];
}

type Point = readonly [number, number];

const LETTER_SPACING = 0.62;

function formatPoint([x, y]: Point): string {
  return `vec2(${formatFloat(x)}, ${formatFloat(y)})`;
}

function createLine(start: Point, end: Point): string {
  return `measureLine(point, ${formatPoint(start)}, ${formatPoint(end)})`;
}

function createStem(x: number, top = 1): string {
  return createLine([x, -1], [x, top]);
}

function createBar(y: number, left: number, right: number): string {
  return createLine([left, y], [right, y]);
}

/** An elliptical arc that runs counterclockwise between two angles in degrees. */
function createArc(center: Point, radii: Point, startDegrees = 0, endDegrees = 360): string {
  const angles: Point = [(startDegrees * Math.PI) / 180, (endDegrees * Math.PI) / 180];
  return `measureArc(point, ${[center, radii, angles].map(formatPoint).join(', ')})`;
}

/** The closed loop of B or P, from a stem at x = -0.6 to `right`. */
function createBowl(bottom: number, top: number, right: number): string[] {
  const radius = (top - bottom) / 2;
  const x = right - radius;
  return [
    createBar(top, -0.6, x),
    createBar(bottom, -0.6, x),
    createArc([x, bottom + radius], [radius, radius], -90, 90),
  ];
}

const GLYPHS: Record<string, Glyph> = {
  B: {
    halfWidth: 0.62,
    strokes: [createStem(-0.6), ...createBowl(0.06, 1, 0.55), ...createBowl(-1, 0.06, 0.67)],
  },
  C: { halfWidth: 0.78, strokes: [createArc([0.08, 0], [0.9, 1.03], 42, 318)] },
  F: {
    halfWidth: 0.55,
    strokes: [createStem(-0.48), createBar(1, -0.48, 0.66), createBar(-0.02, -0.48, 0.5)],
  },
  H: { halfWidth: 0.7, strokes: [createStem(-0.7), createStem(0.7), createBar(0.02, -0.7, 0.7)] },
  I: {
    halfWidth: 0.38,
    strokes: [createStem(0), createBar(1, -0.38, 0.38), createBar(-1, -0.38, 0.38)],
  },
  L: { halfWidth: 0.5, strokes: [createStem(-0.5), createBar(-1, -0.5, 0.52)] },
  N: {
    halfWidth: 0.7,
    strokes: [createStem(-0.7), createStem(0.7), createLine([-0.7, 1], [0.7, -1])],
  },
  O: { halfWidth: 0.92, strokes: [createArc([0, 0], [0.92, 1.03])] },
  P: { halfWidth: 0.62, strokes: [createStem(-0.6), ...createBowl(-0.18, 1, 0.7)] },
  S: {
    halfWidth: 0.64,
    strokes: [
      createArc([0, 0.53], [0.6, 0.5], 25, 270),
      createArc([0, -0.5], [0.65, 0.53], -160, 90),
    ],
  },
  a: { halfWidth: 0.56, strokes: [createArc([0, -0.35], [0.56, 0.67]), createStem(0.58, 0.32)] },
  i: { halfWidth: 0, strokes: [createStem(0, 0.32), createLine([0, 0.94], [0, 1])] },
  l: { halfWidth: 0, strokes: [createStem(0, 1.04)] },
  r: {
    halfWidth: 0.35,
    strokes: [createStem(-0.35, 0.32), createArc([0.25, -0.28], [0.6, 0.6], 78, 180)],
  },
  '+': { halfWidth: 0.56, strokes: [createBar(0, -0.56, 0.56), createLine([0, -0.56], [0, 0.56])] },
  '−': { halfWidth: 0.56, strokes: [createBar(0, -0.56, 0.56)] },
  '2': {
    halfWidth: 0.56,
    strokes: [
      createArc([0, 0.47], [0.54, 0.54], -40, 165),
      createLine([0.41, 0.12], [-0.56, -1]),
      createBar(-1, -0.56, 0.56),
    ],
  },
  '3': {
    halfWidth: 0.56,
    strokes: [
      createArc([0, 0.53], [0.5, 0.48], -90, 155),
      createArc([0, -0.48], [0.56, 0.53], -155, 90),
    ],
  },
  '4': {
    halfWidth: 0.6,
    strokes: [createStem(0.3), createLine([0.3, 1], [-0.6, -0.45]), createBar(-0.45, -0.6, 0.6)],
  },
  '5': {
    halfWidth: 0.56,
    strokes: [
      createBar(1, -0.36, 0.5),
      createLine([-0.36, 1], [-0.45, 0.1]),
      createArc([-0.03, -0.36], [0.6, 0.65], -150, 135),
    ],
  },
};

function formatTextCase(text: string, textIndex: number): string {
  const glyphs = text.split('').map(character => GLYPHS[character]);
  const advances = glyphs.map(glyph => 2 * glyph.halfWidth + LETTER_SPACING);
  let left = -advances.reduce((sum, advance) => sum + advance, 0) / 2;
  const statements = glyphs.flatMap((glyph, index) => {
    const centerX = left + advances[index] / 2;
    left += advances[index];
    return [
      `point = labelPoint - ${formatPoint([centerX, 0])};`,
      ...glyph.strokes.map(stroke => `nearest = min(nearest, ${stroke});`),
    ];
  });
  return `if (textIndex == ${textIndex}) {\n${statements.join('\n')}\n}`;
}

const STROKE_DISTANCES = /* glsl */ `
const float TWO_PI = 6.2831853;

float measureLine(vec2 point, vec2 start, vec2 end) {
  vec2 axis = end - start;
  return distance(point, start + axis * clamp(dot(point - start, axis) / dot(axis, axis), 0.0, 1.0));
}

float measureArc(vec2 point, vec2 center, vec2 radii, vec2 angles) {
  vec2 direction = (point - center) / radii;
  float middle = 0.5 * (angles.x + angles.y);
  float angle = atan(direction.y, direction.x);
  angle = clamp(angle - TWO_PI * round((angle - middle) / TWO_PI), angles.x, angles.y);
  return distance(point, center + radii * vec2(cos(angle), sin(angle)));
}
`;

/**
 * Returns GLSL whose `measureText` gives the distance to the nearest stroke of `texts[textIndex]`.
 * expo-gl has no 2D canvas to rasterize text with.
 */
export function createStrokeFont(texts: readonly string[]): string {
  return /* glsl */ `
${STROKE_DISTANCES}
float measureText(vec2 labelPoint, int textIndex) {
  vec2 point;
  float nearest = 10.0;
  ${texts.map(formatTextCase).join('\n')}
  return nearest;
}
`;
}
