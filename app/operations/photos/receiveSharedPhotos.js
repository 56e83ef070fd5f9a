import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { createId } from "../../utils/createId";
import { readTextFile, writeTextFile } from "../../utils/files/textFile";
import { withLocalFile } from "../../utils/files/withLocalFile";
import { reportImportFailure } from "./importFailures";
import { importPhotos } from "./importPhotos";

const INBOX_DIRECTORY = "inbox";
const PHOTO_EXTENSION = ".photo";
// The photo's file name is kept as text in a second file, so that it never becomes a path.
const NAME_EXTENSION = ".name";

/**
 * Moves shared photos to the inbox, then from the inbox to the gallery. Each step ends in one
 * rename, so an interruption neither loses nor repeats a photo.
 */
export async function receiveSharedPhotos(runtime) {
  try {
    await runtime.gallery.shareQueue(() => moveSharedFilesToInbox(runtime));
    await runtime.gallery.inboxQueue(() => importInbox(runtime));
  } catch {
    runtime.messages.showAlert("Your shared photos couldn’t be added yet.", {
      action: { label: "Retry", onPress: () => receiveSharedPhotos(runtime) },
    });
  }
}

function getInboxUri(fileSystem, fileName) {
  return fileSystem.getDocumentUri(`${INBOX_DIRECTORY}/${fileName}`);
}

async function moveSharedFilesToInbox(runtime) {
  const { fileSystem, shareIntent } = runtime.services;
  const receivedAt = Date.now();

  for (const [index, file] of (await shareIntent.listSharedFiles()).entries()) {
    // Entry ids sort in the order of sharing.
    const entryId = `${receivedAt}-${String(index).padStart(5, "0")}-${createId()}`;
    try {
      await writeTextFile(
        fileSystem,
        getInboxUri(fileSystem, entryId + NAME_EXTENSION),
        file.name ?? "",
      );
      await withLocalFile(fileSystem, file, (uri) =>
        fileSystem.moveFile(uri, getInboxUri(fileSystem, entryId + PHOTO_EXTENSION)),
      );
    } catch (error) {
      reportImportFailure(runtime, file, error);
    }
    await shareIntent.releaseSharedFile(file);
  }
}

async function importInbox(runtime) {
  const { fileSystem } = runtime.services;
  const entries = await fileSystem.listDirectory(fileSystem.getDocumentUri(INBOX_DIRECTORY));
  const photoNames = entries
    .map((entry) => entry.name)
    .filter((name) => name.endsWith(PHOTO_EXTENSION));

  const files = [];
  for (const photoName of photoNames.sort()) {
    const nameUri = getInboxUri(fileSystem, photoName.replace(PHOTO_EXTENSION, NAME_EXTENSION));
    const name = await readTextFile(fileSystem, nameUri).catch(() => "");
    files.push({
      uri: getInboxUri(fileSystem, photoName),
      name: name || null,
      isTemporary: true,
      nameUri,
    });
  }
  await importPhotos(runtime, files);

  const yieldWhenDue = createTimeSlicer();
  for (const { nameUri } of files) {
    await fileSystem.deleteEntry(nameUri);
    await yieldWhenDue();
  }
}
