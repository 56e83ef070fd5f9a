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
      sum += getHighlightMask(getLuminance(gradePixel(position + float2(x, y) * pixelSize)));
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
uniform shader glowMap;
uniform float2 glowMapSize;
uniform float halation;

const float3 HALATION_TINT = float3(0.4, 0.07, 0.016);
const float HALF_RESPONSE_SPREAD = 0.14;

float3 addHalation(float3 color, float2 photoFraction) {
  if (halation == 0.0) return color;
  float luminance = getLuminance(color);
  float root = float(glowMap.eval(photoFraction * glowMapSize).r);
  // Only the glow beyond the mask counts, and mostly on dark pixels, so white cloth stays white.
  float spread = max(root * root - getHighlightMask(luminance), 0.0);
  float darkness = 1.0 - smoothstep(0.25, 0.78, luminance);
  // The response saturates, so a small lamp glows and a large sky does not flood its edge.
  float response = spread / (spread + HALF_RESPONSE_SPREAD);
  return saturate(encodeSrgb(decodeSrgb(color) + HALATION_TINT * (halation * response * darkness)));
}
`;
