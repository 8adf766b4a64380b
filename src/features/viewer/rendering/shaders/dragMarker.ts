import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { FLAT_SHADING } from './flat';
import { RING_SHAPE } from './ring';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${RING_SHAPE}
uniform int uDragAtom;
uniform bool uIsPushDrag;
// In world space: the arrow's vector for a push, or the target position for a move.
uniform vec3 uDragVector;

flat out vec3 vRing;
flat out vec2 vTip;

void main() {
  vec3 worldTip = uIsPushDrag ? atomSpheres[uDragAtom].xyz + uDragVector : uDragVector;
  vRing = getRing(getAtomSphere(uDragAtom));
  vTip = projectToPixel(transformToView(worldTip));
  gl_Position = coverSegment(vRing.xy, vTip, vRing.z + 32.0 * uPixelRatio);
}
`;

/** Shapes are signed distances in points, with the atom at the origin and the tip on the x axis. */
const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${FLAT_SHADING}
${RING_SHAPE}
uniform bool uIsPushDrag;
uniform vec3 uAccentColor;

flat in vec3 vRing;
flat in vec2 vTip;

const float HEAD_LENGTH = 14.0;
const float SHAFT_HALF_WIDTH = 2.25;
// Large enough to show around a fingertip.
const float MIN_TARGET_RADIUS = 30.0;
const float DOT_PERIOD = 8.0;
const float DOT_RADIUS = 1.75;

float measureDots(vec2 point, float start, float end) {
  float x = end - DOT_PERIOD * max(round((end - point.x) / DOT_PERIOD), 0.0);
  return x > start ? distance(point, vec2(x, 0.0)) - DOT_RADIUS : DOT_PERIOD;
}

void main() {
  float tipDistance = distance(vTip, vRing.xy) / uPixelRatio;
  float ringRadius = vRing.z / uPixelRatio;
  vec2 point = getMirroredCoordinates(vRing.xy, vTip) / uPixelRatio;

  float opacity = getCoverage(measureRing(gl_FragCoord.xy, vRing));
  if (uIsPushDrag) {
    float end = max(tipDistance, ringRadius + HEAD_LENGTH + 3.0);
    float arrow = measureArrow(point, ringRadius, end, SHAFT_HALF_WIDTH, HEAD_LENGTH);
    opacity = max(opacity, getCoverage(arrow * uPixelRatio));
  } else {
    float target = distance(point, vec2(tipDistance, 0.0)) - max(MIN_TARGET_RADIUS, ringRadius + 8.0);
    opacity = max(opacity, getCoverage(measureDots(point, ringRadius, tipDistance) * uPixelRatio));
    opacity = max(opacity, 0.14 * getCoverage(target * uPixelRatio));
    opacity = max(opacity, 0.6 * getCoverage((abs(target) - 0.6) * uPixelRatio));
  }
  outColor = vec4(uAccentColor, opacity);
}
`;

/** A ring on the dragged atom, with the Push arrow or the Move target and its tether. */
export const DRAG_MARKER_SHADER: ShaderSource = { vertexShader, fragmentShader };
