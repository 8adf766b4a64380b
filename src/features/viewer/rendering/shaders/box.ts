import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';

export const BOX_EDGE_COUNT = 12;

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
uniform float uBoxLength;

flat out vec3 vStart, vEnd;

// Instances 0-3 run along x, 4-7 along y and 8-11 along z.
vec3 getCorner(float side) {
  vec3 corner = vec3(side, gl_InstanceID % 2, gl_InstanceID / 2 % 2) - 0.5;
  int axis = gl_InstanceID / 4;
  return transformToView(uBoxLength * (axis == 0 ? corner : axis == 1 ? corner.yxz : corner.yzx));
}

void main() {
  vStart = getCorner(0.0);
  vEnd = getCorner(1.0);
  gl_Position = coverCapsule(vStart, vEnd, uPixelRatio * uDistance / uFocalLength);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
uniform float uBoxLength;
uniform vec3 uBoxColor;

flat in vec3 vStart, vEnd;

void main() {
  vec3 ray = getRay();
  vec3 point = findClosestPoint(ray, vStart, vEnd);
  float fade = smoothstep(-0.7, 0.7, (-point.z - uDistance) / uBoxLength);
  float halfWidth = mix(0.65, 0.45, fade) * uPixelRatio;
  float lineDistance = measureRayDistance(ray, point) * getPixelsPerAngstrom(point);
  float coverage = clamp(halfWidth - lineDistance + 0.5, 0.0, 1.0);

  // Corners are stronger than the middle of an edge, which crosses the atoms.
  float cornerDistance = min(distance(point, vStart), distance(point, vEnd)) / uBoxLength;
  float opacity = mix(0.95, 0.3, fade) * mix(1.0, 0.55, smoothstep(0.0, 0.3, cornerDistance));
  outColor = vec4(uBoxColor, opacity * coverage);
  gl_FragDepth = encodeDepth(point, 0.0);
}
`;

/** The box outline, one instance per edge. */
export const BOX_SHADER: ShaderSource = { vertexShader, fragmentShader };
