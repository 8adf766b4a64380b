import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';

/** The shape of the ring around an atom, which the drag marker shares. */
export const RING_SHAPE = /* glsl */ `
const float RING_OFFSET_POINTS = 4.0;
const float RING_HALF_WIDTH_POINTS = 1.25;

// Returns the ring's centre and radius in pixels.
vec3 getRing(vec4 sphere) {
  float radius = sphere.w * getPixelsPerAngstrom(sphere.xyz) + RING_OFFSET_POINTS * uPixelRatio;
  return vec3(projectToPixel(sphere.xyz), radius);
}

// Returns the signed distance in pixels.
float measureRing(vec2 pixel, vec3 ring) {
  return abs(distance(pixel, ring.xy) - ring.z) - RING_HALF_WIDTH_POINTS * uPixelRatio;
}
`;

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${RING_SHAPE}
// The atom index is in x.
in vec4 instanceData;

flat out vec3 vRing;

void main() {
  vec4 sphere = getAtomSphere(int(instanceData.x));
  vRing = getRing(sphere);
  float margin = vRing.z + RING_HALF_WIDTH_POINTS * uPixelRatio + 1.0;
  gl_Position = coverSegment(vRing.xy, vRing.xy, sphere.w > 0.0 ? margin : 0.0);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${RING_SHAPE}
uniform vec3 uAccentColor;

flat in vec3 vRing;

void main() {
  outColor = vec4(uAccentColor, clamp(0.5 - measureRing(gl_FragCoord.xy, vRing), 0.0, 1.0));
}
`;

/** A ring around an atom, in front of everything. */
export const RING_SHADER: ShaderSource = { vertexShader, fragmentShader };
