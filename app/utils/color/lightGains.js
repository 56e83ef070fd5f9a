/** Rec. 709 weights of red, green and blue. */
export const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

// Change of each channel, in stops, at a slider value of +100.
const TEMPERATURE_STOPS = [0.5, 0, -0.7];
const TINT_STOPS = [0, -0.45, 0];

/** Returns the linear-light gains of exposure and white balance. White balance keeps luminance. */
export function getLightGains({ exposureEv, temperature, tint }) {
  const gains = TEMPERATURE_STOPS.map(
    (stops, channel) => 2 ** ((stops * temperature + TINT_STOPS[channel] * tint) / 100),
  );
  const luminance = gains.reduce(
    (sum, gain, channel) => sum + gain * LUMINANCE_WEIGHTS[channel],
    0,
  );
  return gains.map((gain) => (gain / luminance) * 2 ** exposureEv);
}
