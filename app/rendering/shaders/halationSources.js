// A glow map stores square roots. Its tail is added in linear light to near-black pixels, where
// one linear 8-bit step would show as a ring.

const MASK_SOURCE = `
float getHighlightMask(float luminance) {
  return smoothstep(0.8, 0.9, luminance);
}
`;

/** Follows the grade source. Averages four samples of the highlight mask per glow map pixel. */
export const GLOW_MASK_SOURCE = `
${MASK_SOURCE}
uniform float2 pixelSize;

half4 main(float2 position) {
  float sum = 0.0;
  for (float y = -0.25; y < 0.5; y += 0.5) {
    for (float x = -0.25; x < 0.5; x += 0.5) {
      float3 color = float3(photo.eval(position + float2(x, y) * pixelSize).rgb);
      sum += getHighlightMask(getLuminance(gradeColor(color)));
    }
  }
  return half4(float4(float3(sqrt(sum / 4.0)), 1.0));
}
`;

/** One axis of a blur that decays exponentially, like light scattered in a film base. */
export const GLOW_BLUR_SOURCE = `
uniform shader mask;
uniform float2 direction;

const float RADIUS = 12.0;
const float DECAY_LENGTH = 2.4;

half4 main(float2 position) {
  float sum = 0.0;
  float weightSum = 0.0;
  for (float offset = 1.0 - RADIUS; offset < RADIUS; offset += 1.0) {
    float weight = exp(-abs(offset) / DECAY_LENGTH) - exp(-RADIUS / DECAY_LENGTH);
    float root = float(mask.eval(position + direction * offset).r);
    sum += weight * root * root;
    weightSum += weight;
  }
  return half4(float4(float3(sqrt(sum / weightSum)), 1.0));
}
`;

/** Follows the grade source. Defines `addHalation`. */
export const HALATION_SOURCE = `
${MASK_SOURCE}
uniform float halation;

const float3 HALATION_TINT = float3(0.436, 0.076, 0.015);
const float HALF_RESPONSE_SPREAD = 0.14;

float3 addHalation(float3 color, float glowRoot) {
  float luminance = getLuminance(color);
  // Only the glow beyond the mask counts, and mostly on dark pixels, so white cloth stays white.
  float spread = max(glowRoot * glowRoot - getHighlightMask(luminance), 0.0);
  float darkness = 1.0 - smoothstep(0.25, 0.78, luminance);
  // The response saturates, so a small lamp glows and a large sky does not flood its edge.
  float response = spread / (spread + HALF_RESPONSE_SPREAD);
  // The square of an sRGB value is close to its linear light, and costs no pow().
  return sqrt(min(color * color + HALATION_TINT * (halation * response * darkness), 1.0));
}
`;
