import { createCanvasContext } from "../codec/createCanvasContext";
import { createRandom, LONG_EDGE } from "./drawing";
import { insertExif } from "./insertExif";
import { getSceneSize, SCENES } from "./sceneCatalog";

/** Returns a scene as a JPEG Blob with camera tags. The picture is the same at every size. */
export async function renderScene({ sceneIndex, longEdge }) {
  const scene = SCENES[sceneIndex];
  const context = createCanvasContext(getSceneSize(scene, longEdge));
  context.scale(longEdge / LONG_EDGE, longEdge / LONG_EDGE);
  scene.draw(context, createRandom(sceneIndex + 1));
  const jpeg = await context.canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 });
  return new Blob([insertExif(await jpeg.bytes(), scene.tags)], { type: jpeg.type });
}
