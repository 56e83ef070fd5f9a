import { createId } from "../../utils/createId";
import { withLocalFile } from "../../utils/files/withLocalFile";
import { inspectPhotoFile } from "../../utils/photo/inspectPhotoFile";
import { createEditSettings } from "../edits/createEditSettings";
import { getPreferences } from "../preferences";
import { writeProxy } from "./writeProxy";

/** Adds one PickedFile to the gallery, with its original bytes unchanged. */
export function importPhoto(runtime, file) {
  const { services, database } = runtime;

  return withLocalFile(services.fileSystem, file, async (uri) => {
    const id = createId();
    const { extension, ...header } = await inspectPhotoFile(services.fileSystem, {
      uri,
      name: file.name,
    });
    const proxy = await writeProxy(services, {
      photoId: id,
      sourceUri: uri,
      assumeAdobeRgb: header.assumeAdobeRgb,
      proxySize: getPreferences(runtime).proxySize,
    });
    const photo = {
      id,
      fileName: file.name ?? `Photo.${extension}`,
      sourceUri: file.uri,
      localCopyPath: `photos/${id}.${extension}`,
      ...header,
      ...proxy,
      addedAt: new Date().toISOString(),
      settingsId: createId(),
      selected: false,
      exportState: "none",
      lastError: null,
    };
    await database.editSettings.add([createEditSettings(photo)]);
    await database.photos.addWithFile(photo, uri);
  });
}
