/** Vertex stage of the ambient occlusion. It is O(N) per vertex, which only the GPU can afford. */
export const NEIGHBORHOOD = /* glsl */ `
uniform int uAtomCount;

struct Neighborhood {
  // The solid angle that other atoms cover, as spherical harmonics: band 1 in xyz, band 0 in w.
  vec4 crowding;
  // The four atoms that cover the most, or -1.
  ivec4 occluders;
};

const float CROWDING_RANGE = 6.0;

Neighborhood scanNeighborhood(vec3 worldPoint, ivec2 excludedAtoms) {
  vec4 crowding = vec4(0.0);
  ivec4 occluders = ivec4(-1);
  vec4 weights = vec4(0.0);
  for (int index = 0; index < uAtomCount; index++) {
    if (index == excludedAtoms.x || index == excludedAtoms.y || atomTraits[index].y > 0.5) {
      continue;
    }
    vec4 sphere = atomSpheres[index];
    vec3 offset = sphere.xyz - worldPoint;
    float squaredDistance = max(dot(offset, offset), 1.0);
    float weight = sphere.w * sphere.w / squaredDistance;
    float falloff = 1.0 + squaredDistance / (CROWDING_RANGE * CROWDING_RANGE);
    crowding += weight / falloff * vec4(offset * inversesqrt(squaredDistance), 1.0);

    // Insertion into the list, which is sorted by descending weight.
    if (weight > weights.w) { weights.w = weight; occluders.w = index; }
    if (weights.w > weights.z) { weights.zw = weights.wz; occluders.zw = occluders.wz; }
    if (weights.z > weights.y) { weights.yz = weights.zy; occluders.yz = occluders.zy; }
    if (weights.y > weights.x) { weights.xy = weights.yx; occluders.xy = occluders.yx; }
  }
  return Neighborhood(vec4(crowding.xyz * uViewAxes, crowding.w), occluders);
}
`;

/**
 * Fragment stage shared by balls and sticks. Android has no multisampling, so each is drawn twice:
 * first its fully covered pixels, which write depth, then (with EDGE_PASS defined) its partly
 * covered pixels, blended over whatever is behind them. No sorting is needed.
 */
export const SURFACE_SHADING = /* glsl */ `
uniform vec3 uRimLight;

const vec3 KEY_DIRECTION = vec3(-0.43, 0.62, 0.656);
const vec3 KEY_LIGHT = vec3(0.86, 0.83, 0.76);
const vec3 SKY_LIGHT = vec3(0.42, 0.44, 0.5);
const vec3 GROUND_LIGHT = vec3(0.28, 0.3, 0.37);
const vec2 RIM_DIRECTION = vec2(0.75, -0.66);
const float OUTLINE_WIDTH_POINTS = 0.55;
const float FULL_CROWDING = 0.6;
const float MAX_CROWDING_OCCLUSION = 1.0;

// The edge distance is in pixels, and positive inside the shape.
bool isInCurrentPass(float edgeDistance) {
#ifdef EDGE_PASS
  return edgeDistance > -0.5 && edgeDistance < 0.5;
#else
  return edgeDistance >= 0.5;
#endif
}

// Saturates, so that the inside of a dense cluster is dark but not black.
float evaluateCrowding(vec4 crowding, vec3 normal) {
  float coverage = max(0.25 * crowding.w + 0.5 * dot(crowding.xyz, normal), 0.0);
  return MAX_CROWDING_OCCLUSION * smoothstep(0.0, FULL_CROWDING, coverage);
}

// Approaches 1 smoothly, so that a white ball has no flat, clipped patch.
vec3 compressHighlights(vec3 color) {
  return min(color, 0.7) + 0.3 * (1.0 - exp(-max(color - 0.7, 0.0) / 0.3));
}

// Lights in linear colour, approximating sRGB with a gamma of 2.
vec3 applyLighting(vec3 albedo, vec3 normal, vec3 ray, float occlusion) {
  float ambientVisibility = exp(-occlusion);
  float keyVisibility = mix(ambientVisibility, 1.0, 0.3);
  vec3 ambient = mix(GROUND_LIGHT, SKY_LIGHT, 0.5 + 0.5 * normal.y);
  float key = max(0.8 * dot(normal, KEY_DIRECTION) + 0.2, 0.0);
  vec3 diffuse = ambient * ambientVisibility + KEY_LIGHT * key * sqrt(key) * keyVisibility;

  // A broad sheen gives dark balls their shape, and a tight highlight gives all of them gloss.
  float alignment = max(dot(normal, normalize(KEY_DIRECTION - ray)), 1e-4);
  float specular = 0.11 * pow(alignment, 9.0) + 0.62 * pow(alignment, 80.0);

  float grazing = clamp(1.0 + dot(normal, ray), 0.0, 1.0);
  float rim = grazing * grazing * (0.6 + 0.4 * dot(normal.xy, RIM_DIRECTION));
  vec3 rimColor = uRimLight * uRimLight * (0.25 + 1.2 * albedo);

  vec3 reflection = specular * keyVisibility + rim * rimColor * ambientVisibility;
  return sqrt(compressHighlights(albedo * albedo * diffuse + reflection));
}

// The outline thins out on shapes that are only a few points wide.
vec3 applyOutline(vec3 color, vec3 albedo, float edgeDistance, float pixelRadius) {
  float width = min(OUTLINE_WIDTH_POINTS * uPixelRatio, 0.1 * pixelRadius);
  float coverage = clamp(width + 0.5 - edgeDistance, 0.0, min(width, 1.0));
  return mix(color, 0.42 * albedo, 0.85 * coverage);
}

void writeSurface(vec3 color, vec3 point, float edgeDistance, float dimming) {
  float fog = getFog(point, dimming);
  outColor = vec4(mix(color, getBackdropColor(), fog), min(edgeDistance + 0.5, 1.0));
  gl_FragDepth = encodeDepth(point, dimming);
}
`;
