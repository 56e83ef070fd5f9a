import { createRuntimeShader, fillRect } from "./runtimeShaders";
import { SAMPLE_SCENE_SOURCE } from "./shaders/sampleSceneSource";
import { withDisposal } from "./withDisposal";

const SCENE_RECT = { x: 0, y: 0, width: 480, height: 480 };

/** Creates the image on which LUT thumbnails are shown while there is no photo. */
export function createSampleScene(target) {
  return withDisposal((track) => {
    const shader = track(createRuntimeShader(SAMPLE_SCENE_SOURCE, { size: SCENE_RECT.width }));
    target.draw(SCENE_RECT, (canvas) => fillRect(canvas, SCENE_RECT, shader));
    return target.readRasterImage(SCENE_RECT);
  });
}
