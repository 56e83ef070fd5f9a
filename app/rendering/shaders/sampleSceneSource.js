/** A sunset over hills, with the sky, warm, foliage and dark tones by which a LUT is judged. */
export const SAMPLE_SCENE_SOURCE = `
uniform float size;

float getCoverage(float signedDistance) {
  return saturate(signedDistance * size + 0.5);
}

float3 drawHill(float3 background, float2 point, float top, float phase, float3 color) {
  float edge = top + 0.05 * sin(point.x * 5.0 + phase) + 0.015 * sin(point.x * 13.0 + phase * 3.0);
  float depth = point.y - edge;
  return mix(background, color * (1.0 - depth * 1.4), getCoverage(depth));
}

half4 main(float2 position) {
  float2 point = position / size;
  float3 color = mix(float3(0.2, 0.45, 0.8), float3(0.68, 0.76, 0.86), saturate(point.y / 0.34));
  color = mix(color, float3(0.98, 0.72, 0.52), smoothstep(0.22, 0.58, point.y));
  float sunDistance = distance(point, float2(0.64, 0.42));
  color = mix(color, float3(1.0, 0.9, 0.7), 0.9 * exp(-sunDistance * 7.0));
  color = mix(color, float3(1.0, 0.98, 0.92), getCoverage(0.075 - sunDistance));
  color = drawHill(color, point, 0.56, 3.9, float3(0.8, 0.42, 0.32));
  color = drawHill(color, point, 0.7, 0.6, float3(0.38, 0.54, 0.25));
  color = drawHill(color, point, 0.86, 3.2, float3(0.09, 0.2, 0.18));
  return half4(float4(color, 1.0));
}
`;
