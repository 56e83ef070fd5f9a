import { createJpegFile, createPngFile, expect, getButton, openApp, test } from "./helpers";

/** Runs the decodePhoto stand-in, and returns its result with the first pixel, or its error code. */
function decodeFile(page, file, options = {}) {
  return page.evaluate(
    async ([bytes, decodeOptions]) => {
      const { fileSystem, photoCodec } = window.printlightDev.services;
      const sourceUri = fileSystem.getCacheUri("source");
      const outputUri = fileSystem.getCacheUri("output.bmp");
      await fileSystem.writeBytes(sourceUri, new Uint8Array(bytes));
      try {
        const size = await photoCodec.decodePhoto({ sourceUri, outputUri, ...decodeOptions });
        const [blue, green, red] = (await fileSystem.readBytes(outputUri)).subarray(54);
        return { ...size, firstPixel: [red, green, blue] };
      } catch ({ code }) {
        return { code };
      }
    },
    [[...file.buffer], options],
  );
}

test("the decoder crops a region without resampling", async ({ page }) => {
  await openApp(page);
  const file = createPngFile({ width: 96, height: 64, color: (x, y) => [x, y, 200] });

  const result = await decodeFile(page, file, { region: { x: 30, y: 20, width: 8, height: 4 } });

  expect(result).toEqual({
    width: 8,
    height: 4,
    sourceWidth: 96,
    sourceHeight: 64,
    firstPixel: [30, 20, 200],
  });
});

test("the decoder refuses more than 120 megapixels from the header alone", async ({ page }) => {
  await openApp(page);
  const file = createJpegFile();
  const frameHeaderOffset = file.buffer.indexOf("ffc0", "hex");
  file.buffer.writeUInt16BE(10_001, frameHeaderOffset + 5);
  file.buffer.writeUInt16BE(12_000, frameHeaderOffset + 7);

  expect(await decodeFile(page, file)).toEqual({ code: "ERR_PHOTO_TOO_LARGE" });
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 720 }, isMobile: false });

  test("a control fills the gallery inside the phone frame", async ({ page }) => {
    await page.goto("/");

    await getButton(page.getByRole("group", { name: "Fill the gallery" }), "12").click();

    await expect(page.frameLocator("iframe").getByText("12 of 500")).toBeVisible();
  });

  test("a click reaches the app in the scaled phone frame", async ({ page }) => {
    await page.goto("/");
    const frame = page.frameLocator("iframe");

    await getButton(frame, "LUT library").click();

    await expect(frame.getByText("Daylight Print")).toBeVisible();
  });
});
