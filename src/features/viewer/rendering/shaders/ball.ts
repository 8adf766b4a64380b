import { FRAGMENT_HEADER, VERTEX_HEADER, type ShaderSource } from './common';
import { NEIGHBORHOOD, SURFACE_SHADING } from './surface';

const vertexShader = /* glsl */ `
${VERTEX_HEADER}
${NEIGHBORHOOD}
flat out vec4 vSphere;
flat out vec3 vAlbedo;
flat out float vDimming;

#ifndef EDGE_PASS
flat out vec4 vCrowding, vOccluder0, vOccluder1, vOccluder2, vOccluder3;
#endif

vec4 getOccluder(int atomIndex) {
  return atomIndex < 0 ? vec4(0.0) : getAtomSphere(max(atomIndex, 0));
}

void main() {
  int atomIndex = gl_InstanceID;
  vSphere = getAtomSphere(atomIndex);
  vAlbedo = atomColors[atomIndex].rgb;
  vDimming = atomTraits[atomIndex].y;
  gl_Position = coverCapsule(vSphere.xyz, vSphere.xyz, vSphere.w);

#ifndef EDGE_PASS
  Neighborhood neighborhood = scanNeighborhood(atomSpheres[atomIndex].xyz, ivec2(atomIndex));
  vCrowding = neighborhood.crowding;
  vOccluder0 = getOccluder(neighborhood.occluders.x);
  vOccluder1 = getOccluder(neighborhood.occluders.y);
  vOccluder2 = getOccluder(neighborhood.occluders.z);
  vOccluder3 = getOccluder(neighborhood.occluders.w);
#endif
}
`;

const fragmentShader = /* glsl */ `
${FRAGMENT_HEADER}
${SURFACE_SHADING}
flat in vec4 vSphere;
flat in vec3 vAlbedo;
flat in float vDimming;

#ifndef EDGE_PASS
flat in vec4 vCrowding, vOccluder0, vOccluder1, vOccluder2, vOccluder3;
#endif

// Returns the approximate fraction of the point's hemisphere that the sphere covers.
float measureContact(vec3 point, vec3 normal, vec4 sphere) {
  vec3 offset = sphere.xyz - point;
  float sine = min(sphere.w / length(offset), 1.0);
  float elevation = (dot(normal, normalize(offset)) + sine) / (1.0 + sine);
  return sine * sine * max(elevation, 0.0);
}

float measureGap(vec3 point, vec4 sphere) {
  return distance(point, sphere.xyz) - sphere.w;
}

void main() {
  vec3 ray = getRay();
  float pixelsPerAngstrom = getPixelsPerAngstrom(vSphere.xyz);
  float edgeDistance = (vSphere.w - measureRayDistance(ray, vSphere.xyz)) * pixelsPerAngstrom;
  if (!isInCurrentPass(edgeDistance)) {
    discard;
  }
  vec3 point = intersectSphere(ray, vSphere.xyz, vSphere.w);
  vec3 normal = normalize(point - vSphere.xyz);
  float outlineDistance = edgeDistance;

#ifdef EDGE_PASS
  vec3 color = 0.6 * vAlbedo;
#else
  float contact =
    measureContact(point, normal, vOccluder0) + measureContact(point, normal, vOccluder1) +
    measureContact(point, normal, vOccluder2) + measureContact(point, normal, vOccluder3);
  float occlusion = evaluateCrowding(vCrowding, normal) + 1.6 * contact;
  vec3 color = applyLighting(vAlbedo, normal, ray, occlusion);

  // Where two balls intersect, an outline hides the jagged edge that the depth test leaves.
  float gap = min(
    min(measureGap(point, vOccluder0), measureGap(point, vOccluder1)),
    min(measureGap(point, vOccluder2), measureGap(point, vOccluder3)));
  outlineDistance = min(outlineDistance, gap * pixelsPerAngstrom);
#endif

  color = applyOutline(color, vAlbedo, outlineDistance, vSphere.w * pixelsPerAngstrom);
  writeSurface(color, point, edgeDistance, vDimming);
}
`;

/** Ray-cast spheres, one instance per atom. */
export const BALL_SHADER: ShaderSource = { vertexShader, fragmentShader };
