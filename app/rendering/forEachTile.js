import { yieldToEventLoop } from "../utils/async/yieldToEventLoop";
import { sliceColumns } from "../utils/bitmap/pixelColumns";
import { assertNotAborted } from "./assertNotAborted";
import { createBitmapImage } from "./bitmapFile";
import { withDisposal } from "./withDisposal";

/** Calls `processTile(image, column)` for each padded tile of `strip`, yielding after each. */
export async function forEachTile({ bitmap, signal }, strip, columns, processTile) {
  const rows = await bitmap.readRows(strip.paddedStart, strip.paddedLength);
  assertNotAborted(signal);
  for (const column of columns) {
    const pixels = sliceColumns(rows, bitmap.size.width, column.paddedStart, column.paddedLength);
    const size = { width: column.paddedLength, height: strip.paddedLength };
    withDisposal((track) => processTile(track(createBitmapImage(pixels, size)), column));
    await yieldToEventLoop();
    assertNotAborted(signal);
  }
}
