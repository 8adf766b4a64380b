/** Fragment stage shared by the flat symbols: badges, lone pairs, dipoles and drag markers. */
export const FLAT_SHADING = /* glsl */ `
// The signed distance is in pixels, and negative inside the shape.
float getCoverage(float signedDistance) {
  return clamp(0.5 - signedDistance, 0.0, 1.0);
}

// Returns this pixel's distance along the line from start to end, and its distance from that line.
vec2 getMirroredCoordinates(vec2 start, vec2 end) {
  vec2 along = distance(start, end) > 0.01 ? normalize(end - start) : vec2(1.0, 0.0);
  vec2 offset = gl_FragCoord.xy - start;
  return vec2(dot(offset, along), abs(dot(offset, vec2(-along.y, along.x))));
}

// Returns the signed distance to an arrow along the x axis. The point has y >= 0.
float measureArrow(vec2 point, float start, float end, float halfWidth, float headLength) {
  const vec2 HEAD_EDGE_NORMAL = vec2(0.53, 0.848);
  float headStart = end - headLength;
  float shaft = max(point.y - halfWidth, max(start - point.x, point.x - headStart - halfWidth));
  float head = max(dot(point - vec2(end, 0.0), HEAD_EDGE_NORMAL), headStart - point.x);
  return min(shaft, head);
}

// A symbol fades with depth and dimming as its atom does.
void writeSymbol(vec3 color, float opacity, vec3 point, float dimming) {
  outColor = vec4(mix(color, getBackdropColor(), getFog(point, dimming)), opacity);
  gl_FragDepth = encodeDepth(point, dimming);
}
`;
