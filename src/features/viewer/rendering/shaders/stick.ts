import { STICK_RADIUS } from '../../scene/radii';
import { formatFloat, FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { NEIGHBORHOOD, SURFACE_SHADING } from './surface';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${NEIGHBORHOOD}
// SceneBuffers.sticks documents the components.
in vec4 instanceData;

uniform vec3 uMarkedBondColor;

flat out vec4 vStart, vEnd, vCrowding;
flat out vec3 vStartAlbedo, vEndAlbedo;
// Radius, then 1 or 0 for dashed, marked and dimmed.
flat out vec4 vStyle;

const float STICK_RADIUS = ${formatFloat(STICK_RADIUS)};

void main() {
  ivec2 atoms = ivec2(instanceData.xy);
  bool isDashed = instanceData.z > 0.5;
  bool isMarked = instanceData.w > 0.5;
  vStart = getAtomSphere(atoms.x);
  vEnd = getAtomSphere(atoms.y);
  vStartAlbedo = isMarked ? uMarkedBondColor : atomColors[atoms.x].rgb;
  vEndAlbedo = isMarked ? uMarkedBondColor : atomColors[atoms.y].rgb;

  float presence = min(getAtomPresence(atoms.x, vStart.xyz), getAtomPresence(atoms.y, vEnd.xyz));
  float thickness = (isDashed ? 0.45 : 1.0) + (isMarked ? 0.1 : 0.0);
  float radius = STICK_RADIUS * thickness * sqrt(uAtomScale) * min(presence, 1.0);
  vStyle = vec4(radius, instanceData.zw, max(atomTraits[atoms.x].y, atomTraits[atoms.y].y));
  gl_Position = coverCapsule(vStart.xyz, vEnd.xyz, radius);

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
flat in vec3 vStartAlbedo, vEndAlbedo;
flat in vec4 vStyle;

// Lengths are in angstrom.
const float DASH_PERIOD = 0.26;
const float DASH_HALF_LENGTH = 0.032;
const float CONTACT_RANGE = 0.07;

const float JUNCTION_BIAS_PIXELS = 4.0;

void main() {
  float radius = vStyle.x;
  bool isDashed = vStyle.y > 0.5;
  vec3 ray = getRay();
  vec3 midpoint = 0.5 * (vStart.xyz + vEnd.xyz);
  float halfLength = max(distance(midpoint, vEnd.xyz), 1e-4);
  vec3 axis = (vEnd.xyz - midpoint) / halfLength;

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
  if (isDashed) {
    float dashCenter = DASH_PERIOD * round(closest / DASH_PERIOD);
    span = clamp(dashCenter + vec2(-DASH_HALF_LENGTH, DASH_HALF_LENGTH), -halfLength, halfLength);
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
  float occlusion = evaluateCrowding(vCrowding, normal) + 0.9 * exp(-max(ballGap, 0.0) / CONTACT_RANGE);
  vec3 color = applyLighting(albedo, normal, ray, occlusion);
  color = applyOutline(color, albedo, silhouetteDistance, radius * pixelsPerAngstrom);

  // A marked stick is partly emissive.
  color = mix(color, albedo, 0.65 * vStyle.z);
  writeSurface(color, point - ray * min(depthBias, 0.5 * radius), edgeDistance, vStyle.w);
}
`;

/** Ray-cast two-tone cylinders, solid or dashed, one instance per bond. */
export const STICK_SHADER: ShaderSource = { vertexShader, fragmentShader };
