import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';

import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { createStrokeFont } from './strokeFont';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
flat out vec4 vSphere;
flat out vec4 vColor;
flat out vec2 vTraits;

const vec3 LUMINANCE_WEIGHTS = vec3(0.2126, 0.7152, 0.0722);

void main() {
  vSphere = getAtomSphere(gl_InstanceID);
  vTraits = atomTraits[gl_InstanceID].xy;

  vec3 albedo = atomColors[gl_InstanceID].rgb;
  bool isLightBall = dot(albedo * albedo, LUMINANCE_WEIGHTS) > 0.27;
  float radiusPoints = vSphere.w * getPixelsPerAngstrom(vSphere.xyz) / uPixelRatio;
  float opacity = smoothstep(3.0, 4.5, radiusPoints) * (1.0 - 0.8 * vTraits.y);
  vColor = vec4(vec3(isLightBall ? 0.08 : 1.0), opacity);

  gl_Position = coverCapsule(vSphere.xyz, vSphere.xyz, opacity > 0.0 ? 0.8 * vSphere.w : 0.0);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${createStrokeFont(ELEMENT_SYMBOLS)}
flat in vec4 vSphere;
flat in vec4 vColor;
flat in vec2 vTraits;

const float FONT_UNIT_PER_RADIUS = 0.36;
const float STROKE_HALF_WIDTH = 0.185;

void main() {
  float pixelsPerUnit = FONT_UNIT_PER_RADIUS * vSphere.w * getPixelsPerAngstrom(vSphere.xyz);
  vec2 labelPoint = (gl_FragCoord.xy - projectToPixel(vSphere.xyz)) / pixelsPerUnit;
  float strokeDistance = measureText(labelPoint, int(vTraits.x + 0.5));
  float coverage = clamp((STROKE_HALF_WIDTH - strokeDistance) * pixelsPerUnit + 0.5, 0.0, 1.0);
  outColor = vec4(vColor.rgb, vColor.a * coverage);

  vec3 front = vSphere.xyz + vec3(0.0, 0.0, 1.05 * vSphere.w);
  gl_FragDepth = encodeDepth(front, vTraits.y);
}
`;

/** Element symbols just in front of their balls, one instance per atom. */
export const LABEL_SHADER: ShaderSource = { vertexShader, fragmentShader };
