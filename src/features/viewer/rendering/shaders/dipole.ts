import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { FLAT_SHADING } from './flat';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
// DipoleBuffer documents the components.
in vec4 instanceCenter, instanceMoment;

// In pixels.
flat out vec2 vTail, vTip;
flat out float vHalfWidth;
flat out vec3 vFront;
flat out float vOpacity, vDimming;

// In e * angstrom, which is 4.8 debye. The vibration of a nonpolar molecule stays below this range.
const vec2 FADE_IN_MOMENTS = vec2(0.07, 0.1);
const float LENGTH_PER_ROOT_MOMENT = 3.7;

void main() {
  int atomIndex = int(instanceCenter.w);
  vec3 center = transformToView(instanceCenter.xyz);
  vec3 moment = instanceMoment.xyz * uViewAxes;
  float magnitude = max(length(moment), 1e-6);
  vec3 halfArrow = 0.5 * LENGTH_PER_ROOT_MOMENT * moment / sqrt(magnitude);

  // A chemist's arrow points from the positive end to the negative one, against the moment.
  float pixelsPerAngstrom = getPixelsPerAngstrom(center);
  vec2 halfSpan = pixelsPerAngstrom * (halfArrow.xy - center.xy * halfArrow.z / center.z);
  vTail = projectToPixel(center) + halfSpan;
  vTip = projectToPixel(center) - halfSpan;
  vHalfWidth = clamp(0.032 * pixelsPerAngstrom, 0.6 * uPixelRatio, 1.9 * uPixelRatio);

  // The arrow lies in front of its own molecule, whose radius is estimated from the atom count.
  float radius = getAtomSphere(atomIndex).w + 0.6 * sqrt(instanceMoment.w);
  vFront = center + vec3(0.0, 0.0, radius);
  vDimming = atomTraits[atomIndex].y;
  vOpacity = smoothstep(FADE_IN_MOMENTS.x, FADE_IN_MOMENTS.y, magnitude);
  vOpacity *= min(getAtomPresence(atomIndex, center), 1.0);
  gl_Position = coverSegment(vTail, vTip, vOpacity > 0.0 ? 9.0 * vHalfWidth + 2.0 : 0.0);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${FLAT_SHADING}
uniform vec3 uDipoleColor;
uniform vec3 uSymbolOutlineColor;

flat in vec2 vTail, vTip;
flat in float vHalfWidth;
flat in vec3 vFront;
flat in float vOpacity, vDimming;

// In half widths of the shaft.
const float HEAD_LENGTH = 7.5;
const float CROSS_ARM_LENGTH = 4.0;
const float OUTLINE_WIDTH = 0.55;

void main() {
  vec2 point = getMirroredCoordinates(vTail, vTip) / vHalfWidth;
  float arrow = measureArrow(point, 0.0, distance(vTail, vTip) / vHalfWidth, 1.0, HEAD_LENGTH);
  float crossbar = max(abs(point.x - CROSS_ARM_LENGTH) - 1.0, point.y - CROSS_ARM_LENGTH);
  float edge = min(arrow, crossbar);
  vec3 color = mix(uSymbolOutlineColor, uDipoleColor, getCoverage(edge * vHalfWidth));
  writeSymbol(color, vOpacity * getCoverage((edge - OUTLINE_WIDTH) * vHalfWidth), vFront, vDimming);
}
`;

/** A crossed arrow through a polar molecule. Its length grows with the root of the moment. */
export const DIPOLE_SHADER: ShaderSource = { vertexShader, fragmentShader };
