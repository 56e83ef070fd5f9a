const jpeg = require("jpeg-js");
const { PNG } = require("pngjs");
const { formatCube } = require("../../../dev/samples/formatCube");
const { insertExif } = require("../../../dev/samples/insertExif");

/** `color` is [r, g, b] or [r, g, b, a], or a function of (x, y) that returns one. */
function createImage({ width = 96, height = 64, color = [118, 118, 118] }) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(typeof color === "function" ? color(x, y) : color, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** Returns { name, buffer }. `exif` holds tags of insertExif, such as { model, makerNote }. */
function createJpegFile({ name = "photo.jpg", quality = 95, exif, ...imageOptions } = {}) {
  const { data } = jpeg.encode(createImage(imageOptions), quality);
  return { name, buffer: Buffer.from(exif ? insertExif(data, exif) : data) };
}

function createPngFile({ name = "photo.png", ...imageOptions } = {}) {
  return { name, buffer: PNG.sync.write(createImage(imageOptions)) };
}

/** Returns a 3D LUT. `mapColor` maps [r, g, b] in 0 to 1 to the output color. */
function createCubeFile({ name = "look.cube", size = 2, mapColor = (color) => color } = {}) {
  return { name, buffer: Buffer.from(formatCube({ size, mapColor })) };
}

module.exports = { createCubeFile, createJpegFile, createPngFile };
