/** Vertex stage shared by the sticks of a multiple bond and by an atom's two lone pairs. */
export const SPREAD_DIRECTION = /* glsl */ `
// Returns the unit vector, normal to the axis through the point, along which two shapes are spread.
// It follows the true direction, but keeps minCosine with the screen, so that neither shape hides
// the other. It is continuous through the edge-on view: there a symmetric pair lies in the screen,
// where swapping its shapes changes nothing, and otherwise one shape rolls over the other.
vec3 computeSpreadDirection(vec3 point, vec3 axis, vec3 trueDirection, float minCosine, bool isSymmetric) {
  vec3 screenSide = normalize(cross(axis, point) + 1e-6);
  vec3 depthSide = cross(axis, screenSide);
  vec2 direction = normalize(vec2(dot(trueDirection, screenSide), dot(trueDirection, depthSide)) + 1e-6);
  float cosine = clamp(abs(direction.x), minCosine, 1.0);
  vec2 spread = (2.0 * step(0.0, direction) - 1.0) * vec2(cosine, sqrt(1.0 - cosine * cosine));

  const float ROLL_OVER_COSINE = 0.12;
  if (isSymmetric) {
    spread.y *= min(abs(direction.x) / minCosine, 1.0);
  } else {
    spread.x *= min(abs(direction.x) / ROLL_OVER_COSINE, 1.0);
  }
  return normalize(spread.x * screenSide + spread.y * depthSide);
}
`;
