const jpeg = require("jpeg-js");
const { PNG } = require("pngjs");

const JPEG_SIGNATURE = 0xffd8;

/** Decodes a JPEG or PNG Buffer to { width, height, data } with RGBA pixels. */
function decodePixels(buffer) {
  if (buffer.readUInt16BE(0) !== JPEG_SIGNATURE) return PNG.sync.read(buffer);
  return jpeg.decode(buffer, { maxMemoryUsageInMB: 4096 });
}

/** Resolves to the pixels that a page or locator shows. */
async function capturePixels(target) {
  return decodePixels(await target.screenshot());
}

/** Returns [r, g, b] at the pixel coordinates `x` and `y`, by default at the center. */
function getPixel({ width, height, data }, x = width / 2, y = height / 2) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the mean absolute RGB difference of two images of equal size, in 8-bit steps. */
function getMeanDifference(first, second) {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(
      `Sizes differ: ${first.width} x ${first.height}, ${second.width} x ${second.height}`,
    );
  }
  let total = 0;
  for (let offset = 0; offset < first.data.length; offset++) {
    if (offset % 4 !== 3) total += Math.abs(first.data[offset] - second.data[offset]);
  }
  return total / (first.width * first.height * 3);
}

module.exports = { capturePixels, decodePixels, getMeanDifference, getPixel };
