import { callCodecWorker } from "../codec/codecClient";
import { getSceneSize, SCENES } from "./sceneCatalog";

// `bulk` is below the smallest proxy size, so such a photo can serve as its own proxy.
const LONG_EDGES = { preview: 450, bulk: 960, full: 3000 };

const renderedScenes = new Map();

function loadScene(sceneIndex, longEdge) {
  const key = `${sceneIndex}-${longEdge}`;
  if (!renderedScenes.has(key)) {
    renderedScenes.set(key, callCodecWorker("renderScene", { sceneIndex, longEdge }));
  }
  return renderedScenes.get(key);
}

/** The samples that the photo picker offers. */
export const PHOTO_SAMPLES = SCENES.map(({ name }, sceneIndex) => ({
  name,
  loadPreview: async () =>
    `url(${URL.createObjectURL(await loadScene(sceneIndex, LONG_EDGES.preview))})`,
  createFile: async () => new File([await loadScene(sceneIndex, LONG_EDGES.full)], `${name}.jpg`),
}));

/** Resolves to `count` small photos as { file, width, height }, named "<prefix>_0001.jpg" on. */
export function createSamplePhotos(count, prefix, startIndex = 0) {
  const photos = Array.from({ length: count }, async (_, offset) => {
    const index = startIndex + offset;
    const sceneIndex = index % SCENES.length;
    const name = `${prefix}_${String(index + 1).padStart(4, "0")}.jpg`;
    const file = new File([await loadScene(sceneIndex, LONG_EDGES.bulk)], name);
    return { file, ...getSceneSize(SCENES[sceneIndex], LONG_EDGES.bulk) };
  });
  return Promise.all(photos);
}
