import { COMMON_SOURCE } from "./commonSource";
import { createLutSource } from "./lutSource";

const LIGHT_SOURCE = `
uniform float hasLightGains;
uniform float3 lightGains;

// The result is not clamped.
float3 applyLight(float3 color) {
  if (hasLightGains == 0.0) return color;
  return encodeSrgb(decodeSrgb(color) * lightGains);
}
`;

const ROLLOFF_SOURCE = `
uniform float rolloff;

const float KNEE = 0.75;
const float HEADROOM = 1.0 - KNEE;

float3 applyRolloff(float3 color, float clippedLuminance) {
  float luminance = getLuminance(color);
  if (rolloff == 0.0 || luminance <= KNEE) return color;
  // clippedLuminance counts fully at white and not at all at the knee, so the curve is continuous.
  float excess = (luminance - KNEE) / HEADROOM * (1.0 + clippedLuminance / HEADROOM);
  // Runtime effects have no tanh().
  float shoulder = KNEE + HEADROOM * (2.0 / (1.0 + exp(-2.0 * excess)) - 1.0);
  return saturate(color * mix(1.0, shoulder / luminance, rolloff));
}
`;

/**
 * Defines `gradeColor`: exposure, white balance, LUT, intensity and rolloff. Neutral sliders are
 * skipped by uniform branches and not by shader variants, so a drag never compiles a shader.
 */
export function createGradeSource(lutTexture) {
  return `
uniform shader photo;
${COMMON_SOURCE}
${LIGHT_SOURCE}
${createLutSource(lutTexture)}
${ROLLOFF_SOURCE}

float3 gradeColor(float3 color) {
  float3 exposed = applyLight(color);
  return applyRolloff(applyLut(exposed), getLuminance(max(exposed - 1.0, 0.0)));
}
`;
}
