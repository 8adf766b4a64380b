import { STICK_RADIUS } from '../../scene/radii';
import { STICK_PATTERNS } from '../../scene/stickStyles';
import { formatFloat, FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { SPREAD_DIRECTION } from './spread';
import { NEIGHBORHOOD, SURFACE_SHADING } from './surface';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${NEIGHBORHOOD}
${SPREAD_DIRECTION}
// StickBuffer documents the components.
in vec4 instanceAtoms, instanceShape;

uniform float uAtomScale;
uniform vec3 uMarkedBondColor;
uniform vec3 uHydrogenBondColor;
uniform vec3 uSymbolColor;

// The two balls, and the stick's offset from the line between them.
flat out vec4 vStart, vEnd, vCrowding;
flat out vec3 vOffset;
flat out vec3 vStartAlbedo, vEndAlbedo;
// Radius, pattern, emissive fraction and dimming.
flat out vec4 vStyle;

const float STICK_RADIUS = ${formatFloat(STICK_RADIUS)};
const float EMISSIVE_FRACTION = 0.65;
const float MIN_RADIUS_POINTS = 0.55;
const float MIN_DOT_RADIUS_POINTS = 1.0;
const float MIN_SPREAD_COSINE = 0.9;

// Without a plane atom, the sticks are spread in the screen.
vec3 computeOffsetDirection(vec3 start, vec3 end, int planeAtom, bool isSymmetric) {
  vec3 axis = normalize(end - start);
  vec3 inPlane = planeAtom < 0 ? cross(axis, start) : getAtomCenter(max(planeAtom, 0)) - start;
  return computeSpreadDirection(start, axis, inPlane, MIN_SPREAD_COSINE, isSymmetric);
}

// Dashes are too small to stand out from the backdrop in an atom's own colour.
vec3 getAlbedo(int atomIndex, int pattern) {
  if (pattern == ${STICK_PATTERNS.dotted}) {
    return uHydrogenBondColor;
  }
  return mix(atomColors[atomIndex].rgb, uSymbolColor, pattern == ${STICK_PATTERNS.dashed} ? 0.22 : 0.0);
}

void main() {
  ivec2 atoms = ivec2(instanceAtoms.xy);
  int pattern = int(instanceShape.z);
  bool isSolid = pattern == ${STICK_PATTERNS.solid};
  bool isDotted = pattern == ${STICK_PATTERNS.dotted};
  bool isMarked = instanceAtoms.w > 0.5;
  vStart = getAtomSphere(atoms.x);
  vEnd = getAtomSphere(atoms.y);

  vStartAlbedo = isMarked ? uMarkedBondColor : getAlbedo(atoms.x, pattern);
  vEndAlbedo = isMarked ? uMarkedBondColor : getAlbedo(atoms.y, pattern);

  // Parallel sticks must still end inside balls that are scaled down.
  float scale = min(sqrt(uAtomScale), 1.1 * uAtomScale);
  vOffset = scale * instanceShape.y *
    computeOffsetDirection(vStart.xyz, vEnd.xyz, int(instanceAtoms.z), isSolid);

  float presence = min(getAtomPresence(atoms.x, vStart.xyz), getAtomPresence(atoms.y, vEnd.xyz));
  float minRadius = (isDotted ? MIN_DOT_RADIUS_POINTS : MIN_RADIUS_POINTS) * uPixelRatio /
    getPixelsPerAngstrom(vStart.xyz);
  float radius = max(scale * instanceShape.x, minRadius) * min(presence, 1.0);
  float dimming = max(atomTraits[atoms.x].y, atomTraits[atoms.y].y);
  // Shade and outline would leave little colour on a thin stick.
  float thinness = 1.0 - instanceShape.x / STICK_RADIUS;
  vStyle = vec4(radius, pattern, isMarked || !isSolid ? EMISSIVE_FRACTION : thinness, dimming);
  gl_Position = coverCapsule(vStart.xyz + vOffset, vEnd.xyz + vOffset, radius);

#ifdef EDGE_PASS
  vCrowding = vec4(0.0);
#else
  vec3 worldMidpoint = 0.5 * (atomSpheres[atoms.x].xyz + atomSpheres[atoms.y].xyz);
  vCrowding = scanNeighborhood(worldMidpoint, atoms).crowding;
#endif
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${SURFACE_SHADING}
flat in vec4 vStart, vEnd, vCrowding;
flat in vec3 vOffset;
flat in vec3 vStartAlbedo, vEndAlbedo;
flat in vec4 vStyle;

// In stick radii.
const float DASH_PERIOD = 4.8;
const float DASH_HALF_LENGTH = 0.7;

const float CONTACT_RANGE_ANGSTROM = 0.07;
const float JUNCTION_BIAS_PIXELS = 4.0;

void main() {
  float radius = vStyle.x;
  int pattern = int(vStyle.y);
  vec3 ray = getRay();
  vec3 midpoint = 0.5 * (vStart.xyz + vEnd.xyz) + vOffset;
  float halfLength = max(0.5 * distance(vStart.xyz, vEnd.xyz), 1e-4);
  vec3 axis = 0.5 * (vEnd.xyz - vStart.xyz) / halfLength;

  // Coordinates along the axis, from the midpoint: where the ray passes closest to the axis, and
  // where it enters the infinite cylinder.
  float cosine = dot(axis, ray);
  vec3 transverseAxis = axis - ray * cosine;
  float sine = max(length(transverseAxis), 1e-3);
  float closest = -dot(midpoint - ray * dot(midpoint, ray), transverseAxis) / (sine * sine);
  float axisDistance = measureRayDistance(ray, midpoint + axis * closest);
  float halfChord = sqrt(max(radius * radius - axisDistance * axisDistance, 0.0));
  float entry = closest - halfChord * cosine / sine;

  // The stick, or its nearest dash, is a capsule: a sphere swept over this span of the axis.
  vec2 span = vec2(-halfLength, halfLength);
  if (pattern != ${STICK_PATTERNS.solid}) {
    float period = DASH_PERIOD * radius;
    float dashCenter = period * round(closest / period);
    float halfDash = pattern == ${STICK_PATTERNS.dashed} ? DASH_HALF_LENGTH * radius : 0.0;
    span = clamp(dashCenter + vec2(-halfDash, halfDash), -halfLength, halfLength);
  }
  vec3 sweepCenter = midpoint + axis * clamp(entry, span.x, span.y);
  vec3 point = intersectSphere(ray, sweepCenter, radius);
  float rayDistance = measureRayDistance(ray, midpoint + axis * clamp(closest, span.x, span.y));

  // The junction with a ball is an antialiased edge too. It lies a pixel inside the ball, so that
  // no backdrop shows between the two, and a depth bias keeps that overlap visible.
  float pixelsPerAngstrom = getPixelsPerAngstrom(point);
  float axialPixelsPerAngstrom = pixelsPerAngstrom * max(sine, 0.3);
  float ballGap = min(distance(point, vStart.xyz) - vStart.w, distance(point, vEnd.xyz) - vEnd.w);
  float silhouetteDistance = (radius - rayDistance) * pixelsPerAngstrom;
  float junctionDistance = ballGap * axialPixelsPerAngstrom + 1.0;
  float depthBias = junctionDistance < 1.5 ? JUNCTION_BIAS_PIXELS / pixelsPerAngstrom : 0.0;
  float edgeDistance = min(silhouetteDistance, junctionDistance);
  if (!isInCurrentPass(edgeDistance)) {
    discard;
  }

  // The colours meet halfway along the part between the two balls.
  float colorBoundary = 0.5 * (vStart.w - vEnd.w);
  float endFraction = clamp((entry - colorBoundary) * axialPixelsPerAngstrom + 0.5, 0.0, 1.0);
  vec3 albedo = mix(vStartAlbedo, vEndAlbedo, endFraction);
  vec3 normal = normalize(point - sweepCenter);
  float occlusion = evaluateCrowding(vCrowding, normal) + 0.9 * exp(-max(ballGap, 0.0) / CONTACT_RANGE_ANGSTROM);
  vec3 color = applyLighting(albedo, normal, ray, occlusion);
  color = applyOutline(color, albedo, silhouetteDistance, radius * pixelsPerAngstrom);

  color = mix(color, albedo, vStyle.z);
  writeSurface(color, point - ray * min(depthBias, 0.5 * radius), edgeDistance, vStyle.w);
}
`;

/** Ray-cast two-tone cylinders, solid, dashed or dotted. */
export const STICK_SHADER: ShaderSource = { vertexShader, fragmentShader };
