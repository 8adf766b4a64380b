import { GLOW_KINDS } from '../../scene/SceneBuffers';
import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
// SceneBuffers.glows documents the components.
in vec4 instanceData;

uniform vec3 uFormingGlowColor;
uniform vec3 uBreakingGlowColor;
uniform vec3 uMarkedBondColor;

flat out vec3 vStart, vEnd;
flat out vec4 vColor;
flat out float vRadius;

void main() {
  vec4 start = getAtomSphere(int(instanceData.x));
  vec4 end = getAtomSphere(int(instanceData.y));
  int kind = int(instanceData.z);
  float progress = instanceData.w;
  vStart = start.xyz;
  vEnd = end.xyz;

  if (kind == ${GLOW_KINDS.marked}) {
    vRadius = 0.45;
    vColor = vec4(uMarkedBondColor, 0.24);
  } else {
    // The glow expands as it fades, and also fades when its atoms fly apart.
    float intensity = smoothstep(0.0, 0.08, progress) * (1.0 - smoothstep(0.1, 1.0, progress));
    float proximity = 1.0 - smoothstep(2.5, 5.0, distance(vStart, vEnd));
    vec3 color = kind == ${GLOW_KINDS.formed} ? uFormingGlowColor : uBreakingGlowColor;
    vRadius = max(start.w, end.w) + mix(0.6, 1.1, progress);
    vColor = vec4(color, 0.85 * intensity * proximity);
  }
  float dimming = min(atomTraits[int(instanceData.x)].y, atomTraits[int(instanceData.y)].y);
  vColor.a *= 1.0 - 0.8 * dimming;
  gl_Position = coverCapsule(vStart, vEnd, vRadius);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
flat in vec3 vStart, vEnd;
flat in vec4 vColor;
flat in float vRadius;

void main() {
  vec3 ray = getRay();
  float axisDistance = measureRayDistance(ray, findClosestPoint(ray, vStart, vEnd));
  float falloff = 1.0 - smoothstep(0.0, vRadius, axisDistance);
  outColor = vec4(vColor.rgb, vColor.a * falloff * falloff);
}
`;

/** A halo behind a bond that forms, breaks or is marked. */
export const GLOW_SHADER: ShaderSource = { vertexShader, fragmentShader };
