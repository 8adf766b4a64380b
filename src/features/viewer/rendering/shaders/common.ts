import { MAX_ATOM_COUNT } from '@/src/chemistry/limits';

import { DISTANCE_PER_SYSTEM_RADIUS } from '../../camera/framing';
import { NEAR_DEPTH_FRACTION } from '../../camera/projection';

export interface ShaderSource {
  vertexShader: string;
  fragmentShader: string;
}

/** Returns `value` as a GLSL float literal. */
export function formatFloat(value: number): string {
  return value.toFixed(4);
}

/** View space is in Å, with the camera at the origin looking along -z. Pixels have y up. */
const DECLARATIONS = /* glsl */ `
precision highp float;
precision highp int;

// AtomBuffer documents the components.
layout(std140) uniform Atoms {
  vec4 atomSpheres[${MAX_ATOM_COUNT}];
  vec4 atomColors[${MAX_ATOM_COUNT}];
  vec4 atomTraits[${MAX_ATOM_COUNT}];
};

uniform mat3 uViewAxes;
uniform vec3 uCenter;
uniform float uDistance;
uniform float uFocalLength;
uniform vec2 uOrigin;
uniform vec2 uResolution;
uniform float uPixelRatio;

float getSystemRadius() {
  return uDistance / ${formatFloat(DISTANCE_PER_SYSTEM_RADIUS)};
}

float getPixelsPerAngstrom(vec3 point) {
  return uFocalLength / -point.z;
}

vec2 projectToPixel(vec3 point) {
  return uOrigin + point.xy * getPixelsPerAngstrom(point);
}
`;

/** Every primitive is a screen-space quad; the fragment shader draws the shape inside it. */
export const VERTEX_HEADER = /* glsl */ `
${DECLARATIONS}
// A corner of the quad, at +-1 in x and y.
in vec3 position;

// First index, end index and scale of the atoms that are scaling in.
uniform vec3 uNewAtoms;

const float NEAR_DEPTH_FRACTION = ${formatFloat(NEAR_DEPTH_FRACTION)};
const float MIN_ATOM_RADIUS_POINTS = 1.75;

vec3 transformToView(vec3 worldPoint) {
  return (worldPoint - uCenter) * uViewAxes - vec3(0.0, 0.0, uDistance);
}

vec3 getAtomCenter(int atomIndex) {
  return transformToView(atomSpheres[atomIndex].xyz);
}

// Returns a size factor that differs from 1 while the atom scales in or nears the camera.
float getAtomPresence(int atomIndex, vec3 center) {
  bool isNew = float(atomIndex) >= uNewAtoms.x && float(atomIndex) < uNewAtoms.y;
  float depthFraction = -center.z / uDistance;
  return (isNew ? uNewAtoms.z : 1.0) * smoothstep(1.0, 1.6, depthFraction / NEAR_DEPTH_FRACTION);
}

// Returns the centre in view space and the drawn radius.
vec4 getAtomSphere(int atomIndex) {
  vec3 center = getAtomCenter(atomIndex);
  float minRadius = MIN_ATOM_RADIUS_POINTS * uPixelRatio / getPixelsPerAngstrom(center);
  return vec4(center, max(atomTraits[atomIndex].z, minRadius) * getAtomPresence(atomIndex, center));
}

// Returns this corner of the quad that covers all pixels within the margin of a segment.
vec4 coverSegment(vec2 start, vec2 end, float margin) {
  float segmentLength = distance(start, end);
  vec2 along = segmentLength > 0.01 ? (end - start) / segmentLength : vec2(1.0, 0.0);
  vec2 across = vec2(-along.y, along.x);
  vec2 pixel = (position.x < 0.0 ? start : end) + margin * (position.x * along + position.y * across);
  return vec4(2.0 * pixel / uResolution - 1.0, 0.0, 1.0);
}

// Returns this corner of the quad that covers a capsule, or of an empty quad if it is culled.
vec4 coverCapsule(vec3 start, vec3 end, float radius) {
  float nearestDepth = min(-start.z, -end.z);
  if (radius <= 0.0 || nearestDepth < NEAR_DEPTH_FRACTION * uDistance) {
    return vec4(0.0, 0.0, 0.0, 1.0);
  }
  // Perspective stretches a silhouette by the secant of its angle from the view axis.
  float stretch = 1.05 * max(length(start) / -start.z, length(end) / -end.z);
  float margin = stretch * radius * uFocalLength / nearestDepth + 2.0;
  return coverSegment(projectToPixel(start), projectToPixel(end), margin);
}
`;

export const FRAGMENT_HEADER = /* glsl */ `
${DECLARATIONS}
uniform vec3 uBackdropCenter;
uniform vec3 uBackdropEdge;

out vec4 outColor;

vec3 getRay() {
  return normalize(vec3(gl_FragCoord.xy - uOrigin, -uFocalLength));
}

float measureRayDistance(vec3 ray, vec3 point) {
  return length(point - ray * dot(point, ray));
}

// Returns the front intersection, or the ray's closest point to the sphere if it misses.
vec3 intersectSphere(vec3 ray, vec3 center, float radius) {
  float rayDistance = measureRayDistance(ray, center);
  return ray * (dot(center, ray) - sqrt(max(radius * radius - rayDistance * rayDistance, 0.0)));
}

// Returns the point of the segment that is closest to the ray.
vec3 findClosestPoint(vec3 ray, vec3 start, vec3 end) {
  vec3 transverseAxis = (end - start) - ray * dot(end - start, ray);
  float fraction = -dot(start, transverseAxis) / max(dot(transverseAxis, transverseAxis), 1e-8);
  return mix(start, end, clamp(fraction, 0.0, 1.0));
}

// Android's depth buffer has 16 bits. A sigmoid spends them on the system (0.001 angstrom a step
// at a radius of 15) and never clips. Dimmed atoms take the far half, behind highlighted ones.
float encodeDepth(vec3 point, float dimming) {
  float offset = -point.z - uDistance;
  return 0.25 + 0.249 * offset / (abs(offset) + getSystemRadius()) + 0.5 * dimming;
}

// Returns the fraction of the backdrop's colour in a point's.
float getFog(vec3 point, float dimming) {
  const float MAX_FOG = 0.5;
  const float DIMMED_FOG = 0.8;
  float relativeDepth = (-point.z - uDistance) / max(getSystemRadius(), 6.0);
  return mix(MAX_FOG * smoothstep(-0.15, 0.9, relativeDepth), 1.0, DIMMED_FOG * dimming);
}

vec3 getBackdropColor() {
  float radius = distance(gl_FragCoord.xy, uOrigin) / (0.5 * length(uResolution));
  return mix(uBackdropEdge, uBackdropCenter, exp(-3.2 * radius * radius));
}
`;
