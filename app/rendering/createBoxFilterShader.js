import { createImageShader, SAMPLING } from "./images";
import { createRuntimeShader } from "./runtimeShaders";
import { withDisposal } from "./withDisposal";

// Loop bounds in a runtime effect must be constants.
function createSource(tapCount) {
  return `
uniform shader image;
uniform float boxSize;

const float TAP_COUNT = ${tapCount}.0;

half4 main(float2 position) {
  float3 sum = float3(0.0);
  for (float y = 0.5; y < TAP_COUNT; y += 1.0) {
    for (float x = 0.5; x < TAP_COUNT; x += 1.0) {
      sum += float3(image.eval(position + (float2(x, y) / TAP_COUNT - 0.5) * boxSize).rgb);
    }
  }
  return half4(float4(sum / (TAP_COUNT * TAP_COUNT), 1.0));
}
`;
}

/** Averages `image` over a square of `boxSize` pixels. One bilinear tap covers two pixels a side. */
export function createBoxFilterShader(image, boxSize) {
  return withDisposal((track) => {
    const imageShader = track(createImageShader(image, SAMPLING.linear));
    return createRuntimeShader(createSource(Math.ceil(boxSize / 2)), { boxSize }, [imageShader]);
  });
}
