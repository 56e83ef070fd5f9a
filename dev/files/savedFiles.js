import { createId } from "../../app/utils/createId";
import { getConditions } from "../device/conditions";
import { getLocalFile, getLocalUri, writeLocalFile } from "./localFiles";

const STORAGE_KEY = "dev:savedFiles";

/**
 * Lists the files that left the app, oldest first. The list survives a reload.
 * @returns {{ uri: string, name: string, destination: "library" | "share", albumName: ?string }[]}
 */
export function listSavedFiles() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]");
}

function downloadFile(file, name) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Copies the file at `sourceUri` out of the app's directories, records it and downloads it. */
export async function saveFile(sourceUri, { destination, albumName = null }) {
  const file = await getLocalFile(sourceUri);
  const uri = getLocalUri(`saved/${createId()}`);
  await writeLocalFile(uri, file);

  const savedFile = { uri, name: file.name, destination, albumName };
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...listSavedFiles(), savedFile]));
  if (getConditions().download) downloadFile(await getLocalFile(uri), file.name);
}
