import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { FLAT_SHADING } from './flat';
import { createStrokeFont } from './strokeFont';
import { NEIGHBORHOOD } from './surface';

const MAX_CHARGE = 5;

/** Indexed by `charge + MAX_CHARGE`. A radical dot is a badge without text. */
const CHARGE_TEXTS = ['5−', '4−', '3−', '2−', '−', '', '+', '2+', '3+', '4+', '5+'];

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${NEIGHBORHOOD}
// SceneBuffers.badges documents the components.
in vec4 instanceData;

// The centre and radius in pixels.
flat out vec3 vDisc;
flat out vec3 vFront;
flat out float vCharge, vDimming, vOnBallFlag;

// In units of crowding, of which one bonded neighbour has about 0.1.
const vec2 UPPER_RIGHT_BIAS = vec2(0.03);
// In angstrom. The rim of a larger ball lies inside its neighbours.
const float MAX_ORBIT_RADIUS = 0.72;

void main() {
  int atomIndex = int(instanceData.x);
  vec4 sphere = getAtomSphere(atomIndex);
  float ballRadius = min(sphere.w, MAX_ORBIT_RADIUS) * getPixelsPerAngstrom(sphere.xyz);
  float ballPoints = ballRadius / uPixelRatio;
  vCharge = clamp(instanceData.y, -${MAX_CHARGE}.0, ${MAX_CHARGE}.0);
  vDimming = atomTraits[atomIndex].y;
  vOnBallFlag = instanceData.w;
  vFront = sphere.xyz + vec3(0.0, 0.0, sphere.w + (vOnBallFlag > 0.5 ? 0.05 : 0.6));

  // The size follows the ball's between limits that keep a sign legible and small.
  float radius = uPixelRatio * clamp(2.6 + 0.36 * ballPoints, 4.0, 12.0);
  float orbitRadius = ballRadius + 0.3 * radius;
  vec4 crowding = scanNeighborhood(atomSpheres[atomIndex].xyz, ivec2(atomIndex)).crowding;
  vec2 freeSide = UPPER_RIGHT_BIAS - crowding.xy;
  float angle = atan(freeSide.y, freeSide.x);
  if (vCharge == 0.0) {
    radius *= 0.46;
    orbitRadius = ballRadius + 1.45 * radius;
    angle += radians(90.0) * (1.0 + instanceData.z);
  } else if (vOnBallFlag > 0.5) {
    radius *= 1.35;
    orbitRadius = 0.0;
  }
  radius *= min(getAtomPresence(atomIndex, sphere.xyz), 1.0);
  vDisc = vec3(projectToPixel(sphere.xyz) + orbitRadius * vec2(cos(angle), sin(angle)), radius);
  gl_Position = coverSegment(vDisc.xy, vDisc.xy, radius > 0.0 ? radius + 2.0 * uPixelRatio : 0.0);
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${FLAT_SHADING}
${createStrokeFont(CHARGE_TEXTS)}
uniform vec3 uSymbolColor;
uniform vec3 uSymbolOutlineColor;

flat in vec3 vDisc;
flat in vec3 vFront;
flat in float vCharge, vDimming, vOnBallFlag;

const float OUTLINE_WIDTH_POINTS = 0.75;

void main() {
  vec2 offset = gl_FragCoord.xy - vDisc.xy;
  float discDistance = length(offset) - vDisc.z;
  bool hasDigit = abs(vCharge) > 1.5;
  float pixelsPerUnit = vDisc.z * (hasDigit ? 0.42 : 0.76);
  float strokeDistance = measureText(offset / pixelsPerUnit, int(vCharge + ${MAX_CHARGE}.5));
  float textDistance = (strokeDistance - (hasDigit ? 0.2 : 0.15)) * pixelsPerUnit;

  bool isOnBall = vOnBallFlag > 0.5;
  float fill = getCoverage(isOnBall ? textDistance : max(discDistance, -textDistance));
  float silhouetteDistance = isOnBall ? textDistance : discDistance;
  float opacity = getCoverage(silhouetteDistance - OUTLINE_WIDTH_POINTS * uPixelRatio);
  writeSymbol(mix(uSymbolOutlineColor, uSymbolColor, fill), opacity, vFront, vDimming);
}
`;

/** An ion's charge, on the side away from its neighbours, and a radical's dots at right angles. */
export const BADGE_SHADER: ShaderSource = { vertexShader, fragmentShader };
