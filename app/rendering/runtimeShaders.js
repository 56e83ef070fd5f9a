import { processUniforms, Skia } from "@shopify/react-native-skia";
import { withDisposal } from "./withDisposal";

// Bounded by the number of shader variants: LUT shapes times input spaces.
const effectsBySource = new Map();

/** Compiles `source` on first use. `children` are in the order of their declarations. */
export function createRuntimeShader(source, uniforms, children = []) {
  if (!effectsBySource.has(source)) effectsBySource.set(source, Skia.RuntimeEffect.Make(source));
  const effect = effectsBySource.get(source);
  return effect.makeShaderWithChildren(processUniforms(effect, uniforms), children);
}

export function fillRect(canvas, { x = 0, y = 0, width, height }, shader) {
  withDisposal((track) => {
    const paint = track(Skia.Paint());
    // Anti-aliased edges of adjacent tiles would leave a translucent seam.
    paint.setAntiAlias(false);
    paint.setShader(shader);
    canvas.drawRect({ x, y, width, height }, paint);
  });
}
