import { LOBE_FRAMES } from '../../scene/LonePairBuffer';
import { LOBE_LENGTH } from '../../scene/radii';
import { formatFloat, FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { FLAT_SHADING } from './flat';
import { SPREAD_DIRECTION } from './spread';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${SPREAD_DIRECTION}
// LonePairBuffer documents the components.
in vec4 instanceAtoms, instanceShape;

// A lobe is the convex hull of these two spheres.
flat out vec4 vBase, vTip;
flat out float vDimming;

// In angstrom.
const float LOBE_LENGTH = ${formatFloat(LOBE_LENGTH)};
const float BASE_RADIUS = 0.06;
const float TIP_RADIUS = 0.22;

const float MIN_SPREAD_COSINE = 0.7;

// The sum of three unit bonds along their normal, beyond which the lobe changes sides. The planar
// N of an amide vibrates within it, and the pyramidal N of ammonia is at 1.1.
const float INVERSION_THRESHOLD = 0.65;

vec3 getBondDirection(vec3 center, float atomIndex) {
  return normalize(getAtomCenter(max(int(atomIndex), 0)) - center);
}

// Returns the directions of azimuth 0, azimuth 90 degrees and the polar axis.
mat3 computeFrame(vec3 center) {
  int frame = int(instanceShape.x);
  vec3 axis = -center;
  vec3 side = vec3(0.0, 1.0, 0.0);
  if (frame == ${LOBE_FRAMES.bond}) {
    axis = -getBondDirection(center, instanceAtoms.y);
    side = instanceAtoms.z < 0.0 ? cross(axis, center) : -getBondDirection(center, instanceAtoms.z);
  } else if (frame == ${LOBE_FRAMES.bisector}) {
    vec3 first = getBondDirection(center, instanceAtoms.y);
    vec3 second = getBondDirection(center, instanceAtoms.z);
    axis = -first - second + 1e-4 * cross(first, center);
    side = cross(axis, first);
  } else if (frame == ${LOBE_FRAMES.normal}) {
    vec3 first = getBondDirection(center, instanceAtoms.y);
    vec3 second = getBondDirection(center, instanceAtoms.z);
    vec3 third = getBondDirection(center, instanceAtoms.w);
    vec3 normal = normalize(cross(second - first, third - first));
    axis = dot(normal, first + second + third) > INVERSION_THRESHOLD ? -normal : normal;
    side = first;
  }
  axis = normalize(axis);
  vec3 across = normalize(cross(axis, side));
  return mat3(cross(across, axis), across, axis);
}

vec3 computeLobeDirection(vec3 center) {
  mat3 frame = computeFrame(center);
  float polarAngle = radians(instanceShape.y);
  // The second of two lobes mirrors the first, so that rounding cannot put both on one side.
  bool isMirrored = instanceShape.z >= 180.0;
  float azimuth = radians(instanceShape.z - (isMirrored ? 180.0 : 0.0));
  vec3 side = frame * vec3(cos(azimuth), sin(azimuth), 0.0);
  if (instanceShape.w == 2.0) {
    side = computeSpreadDirection(center, frame[2], side, MIN_SPREAD_COSINE, true);
  }
  return cos(polarAngle) * frame[2] + sin(polarAngle) * (isMirrored ? -side : side);
}

void main() {
  int atomIndex = int(instanceAtoms.x);
  vec4 sphere = getAtomSphere(atomIndex);
  vec3 direction = computeLobeDirection(sphere.xyz);
  float scale = getAtomPresence(atomIndex, sphere.xyz);
  float tipDistance = sphere.w + scale * (LOBE_LENGTH - TIP_RADIUS);
  vBase = vec4(sphere.xyz + (sphere.w - BASE_RADIUS) * direction, scale * BASE_RADIUS);
  vTip = vec4(sphere.xyz + tipDistance * direction, scale * TIP_RADIUS);
  vDimming = atomTraits[atomIndex].y;
  gl_Position = coverCapsule(vBase.xyz, vTip.xyz, vTip.w);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${FLAT_SHADING}
uniform vec3 uLobeColor;
uniform vec3 uElectronColor;

flat in vec4 vBase, vTip;
flat in float vDimming;

// Fractions of the tip's radius.
const float DOT_OFFSET = 0.34;
const float DOT_RADIUS = 0.19;

// Returns the signed distance to the convex hull of a circle at the origin and a smaller one at
// x = span. The point has y >= 0.
float measureTeardrop(vec2 point, float span, float tipRadius, float baseRadius) {
  float sine = min((tipRadius - baseRadius) / max(span, 1e-3), 1.0);
  float cosine = sqrt(1.0 - sine * sine);
  float alongEdge = dot(point, vec2(cosine, -sine));
  if (alongEdge <= 0.0) {
    return length(point) - tipRadius;
  }
  if (alongEdge > cosine * span) {
    return distance(point, vec2(span, 0.0)) - baseRadius;
  }
  return dot(point, vec2(sine, cosine)) - tipRadius;
}

void main() {
  vec2 tip = projectToPixel(vTip.xyz);
  vec2 base = projectToPixel(vBase.xyz);
  float pixelsPerAngstrom = getPixelsPerAngstrom(vTip.xyz);
  float radius = vTip.w * pixelsPerAngstrom;
  vec2 point = getMirroredCoordinates(tip, base);
  float edge = measureTeardrop(point, distance(tip, base), radius, vBase.w * pixelsPerAngstrom);
  float dots = getCoverage(distance(point, vec2(0.0, DOT_OFFSET * radius)) - DOT_RADIUS * radius);

  // Like a bubble, the lobe is densest at its rim.
  float rim = exp(4.0 * min(edge, 0.0) / radius);
  float opacity = getCoverage(edge) * mix(0.42, 0.8, rim);
  vec3 ray = getRay();
  vec3 center = length(point) < radius ? vTip.xyz : findClosestPoint(ray, vBase.xyz, vTip.xyz);
  writeSymbol(mix(uLobeColor, uElectronColor, dots), max(opacity, dots), center, vDimming);
}
`;

/** A translucent lobe with two electron dots, one instance per lone pair. */
export const LONE_PAIR_SHADER: ShaderSource = { vertexShader, fragmentShader };
