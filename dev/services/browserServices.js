import { bundledAssets } from "./bundledAssets";
import { fileSystem } from "./fileSystem";
import { haptics } from "./haptics";
import { jpegEncoder } from "./jpegEncoder";
import { lutPicker } from "./lutPicker";
import { mediaLibrary } from "./mediaLibrary";
import { photoCodec } from "./photoCodec";
import { photoPicker } from "./photoPicker";
import { platformFiles } from "./platformFiles";
import { shareIntent } from "./shareIntent";
import { storage } from "./storage";
import { system } from "./system";

/** A stand-in for each service of app/services, where the contracts are documented. */
export const browserServices = {
  bundledAssets,
  fileSystem,
  haptics,
  jpegEncoder,
  lutPicker,
  mediaLibrary,
  photoCodec,
  photoPicker,
  platformFiles,
  shareIntent,
  storage,
  system,
};
