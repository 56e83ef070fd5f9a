import { LONG_EDGE, SHORT_EDGE } from "./drawing";
import { drawDunes } from "./scenes/drawDunes";
import { drawLake } from "./scenes/drawLake";
import { drawLanterns } from "./scenes/drawLanterns";
import { drawRidges } from "./scenes/drawRidges";
import { drawSeascape } from "./scenes/drawSeascape";
import { drawSkyline } from "./scenes/drawSkyline";

const ZOOM_CAMERA = {
  make: "SONY",
  model: "ILCE-7M4",
  lensModel: "FE 24-105mm F4 G OSS",
  focalLength: 70,
};
const PRIME_CAMERA = {
  make: "FUJIFILM",
  model: "X-T5",
  lensModel: "XF35mmF1.4 R",
  focalLength: 35,
};
const DAY_EXPOSURE = {
  iso: 125,
  fNumber: 8,
  exposureTime: 1 / 250,
  dateTime: "2026:10:03 07:42:10",
};
const NIGHT_EXPOSURE = {
  iso: 1600,
  fNumber: 1.4,
  exposureTime: 1 / 60,
  dateTime: "2026:10:04 19:26:45",
};
const LOCATION = {
  latitudeRef: "N",
  latitude: [46, 41, 40],
  longitudeRef: "E",
  longitude: [12, 5, 6],
};

const DAY_TAGS = { ...ZOOM_CAMERA, ...DAY_EXPOSURE };
const NIGHT_TAGS = { ...PRIME_CAMERA, ...NIGHT_EXPOSURE };

export const SCENES = [
  { name: "Misty Ridges", draw: drawRidges, isPortrait: false, tags: { ...DAY_TAGS, ...LOCATION } },
  { name: "Lanterns", draw: drawLanterns, isPortrait: true, tags: NIGHT_TAGS },
  { name: "Alpine Lake", draw: drawLake, isPortrait: false, tags: { ...DAY_TAGS, ...LOCATION } },
  { name: "Dunes", draw: drawDunes, isPortrait: true, tags: DAY_TAGS },
  { name: "Harbour Lights", draw: drawSkyline, isPortrait: false, tags: NIGHT_TAGS },
  { name: "Evening Sail", draw: drawSeascape, isPortrait: true, tags: NIGHT_TAGS },
];

export function getSceneSize({ isPortrait }, longEdge) {
  const shortEdge = Math.round((longEdge * SHORT_EDGE) / LONG_EDGE);
  return isPortrait
    ? { width: shortEdge, height: longEdge }
    : { width: longEdge, height: shortEdge };
}
