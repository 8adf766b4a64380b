import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
void main() {
  gl_Position = vec4(position, 1.0);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
void main() {
  // The R2 low-discrepancy sequence dithers the gradient, which would band in 8 bits.
  float dither = fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5;
  outColor = vec4(getBackdropColor() + dither / 255.0, 1.0);
}
`;

/** A radial gradient over the whole view. */
export const BACKDROP_SHADER: ShaderSource = { vertexShader, fragmentShader };
