import { yieldToEventLoop } from "../async/yieldToEventLoop";
import { BYTES_PER_PIXEL } from "../bitmap/bitmapHeader";
import { preservesGrays } from "./preservesGrays";
import { getTextureLayout } from "./textureLayout";

export const MAX_CODE = 65535;
const ENTRIES_PER_TASK = 36_000;

/** Calls `processEntries(start, end)` in several tasks, so a large table does not block touches. */
async function processInChunks(table, processEntries) {
  const entryCount = table.length / 3;
  for (let start = 0; start < entryCount; start += ENTRIES_PER_TASK) {
    if (start > 0) await yieldToEventLoop();
    processEntries(start, Math.min(entryCount, start + ENTRIES_PER_TASK));
  }
}

async function getValueRange(table) {
  let minValue = Infinity;
  let maxValue = -Infinity;
  await processInChunks(table, (start, end) => {
    for (let index = start * 3; index < end * 3; index += 1) {
      const value = table[index];
      if (value < minValue) minValue = value;
      if (value > maxValue) maxValue = value;
    }
  });
  return { minValue, maxValue };
}

/** Writes one table to `pixels` as 16-bit codes over its own range, and returns its description. */
async function packTable({ size, domainMin, domainMax, table }, pixels, getTexelIndex) {
  const { minValue, maxValue } = await getValueRange(table);
  const scale = maxValue > minValue ? MAX_CODE / (maxValue - minValue) : 0;
  const planeLength = pixels.length / 2;
  await processInChunks(table, (start, end) => {
    for (let entryIndex = start; entryIndex < end; entryIndex += 1) {
      const offset = getTexelIndex(entryIndex) * BYTES_PER_PIXEL;
      for (let channel = 0; channel < 3; channel += 1) {
        const code = Math.round((table[entryIndex * 3 + channel] - minValue) * scale);
        pixels[offset + channel] = code >> 8;
        pixels[planeLength + offset + channel] = code & 0xff;
      }
    }
  });
  return { size, domainMin, domainMax, minValue, maxValue };
}

function createLatticeIndexer(size, { width, gridTop, columnCount }) {
  const rowStarts = Array.from({ length: size * size }, (_, rowIndex) => {
    const blue = Math.floor(rowIndex / size);
    const y = gridTop + Math.floor(blue / columnCount) * size + (rowIndex % size);
    return y * width + (blue % columnCount) * size;
  });
  return (entryIndex) => rowStarts[Math.floor(entryIndex / size)] + (entryIndex % size);
}

/**
 * Packs a parsed cube as opaque RGBA pixels. `curve` describes its 1D table or shaper and `lattice`
 * its 3D table; each is null when absent.
 */
export async function packLutTexture(cube) {
  const curve = cube.kind === "1D" ? cube : cube.shaper;
  const lattice = cube.kind === "3D" ? cube : null;
  const layout = getTextureLayout({ curveSize: curve?.size ?? 0, latticeSize: lattice?.size ?? 0 });
  const pixels = new Uint8Array(layout.width * layout.height * BYTES_PER_PIXEL).fill(255);
  return {
    pixels,
    layout,
    preservesGrays: preservesGrays(cube),
    curve: curve && (await packTable(curve, pixels, (entryIndex) => entryIndex)),
    lattice:
      lattice && (await packTable(lattice, pixels, createLatticeIndexer(lattice.size, layout))),
  };
}
