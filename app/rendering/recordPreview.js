import { Skia } from "@shopify/react-native-skia";
import { createFilmMaps } from "./createFilmMaps";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { drawIntoRect, SAMPLING } from "./images";
import { withDisposal } from "./withDisposal";

/** Records the drawing of `draw(canvas)`. A picture is immutable, and retains what it draws. */
function recordPicture(draw) {
  return withDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}

function drawRegion(canvas, { image, region }, photo, edit) {
  const scaleX = image.width() / region.width;
  const scaleY = image.height() / region.height;
  const photoRect = {
    x: -region.x * scaleX,
    y: -region.y * scaleY,
    width: photo.width * scaleX,
    height: photo.height * scaleY,
  };
  drawIntoRect(canvas, image, region, () => drawEditedPhoto(canvas, { ...edit, image, photoRect }));
}

/**
 * Records the edited photo at `rect`. `image` is the whole photo at screen size, and the optional
 * `detail` is `{ image, region }`: a sharper part, with `region` in full-resolution pixels.
 * The picture holds only raster images, so the UI thread can draw it.
 */
export function recordPreview(target, { photo, rect, image, detail, values, lutTexture }) {
  const wholePhoto = { image, region: { x: 0, y: 0, width: photo.width, height: photo.height } };
  return withDisposal((track) => {
    const filmMaps = createFilmMaps(target, { image, values, lutTexture }, track);
    const edit = { values, lutTexture, sampling: SAMPLING.mipmapped, ...filmMaps };
    return recordPicture((canvas) => {
      canvas.translate(rect.x, rect.y);
      canvas.scale(rect.width / photo.width, rect.height / photo.height);
      drawRegion(canvas, wholePhoto, photo, edit);
      if (detail) drawRegion(canvas, detail, photo, edit);
    });
  });
}

/** Records `pictures` side by side, `pageWidth` apart. A null picture leaves its page empty. */
export function recordPageRow(pictures, pageWidth) {
  return recordPicture((canvas) => {
    for (const picture of pictures) {
      if (picture) canvas.drawPicture(picture);
      canvas.translate(pageWidth, 0);
    }
  });
}
