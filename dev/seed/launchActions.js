import { getStorageKey } from "../../app/storage/storedValue";
import { failCalls, suspendCalls } from "../device/serviceCalls";
import { deleteLocalEntry, getLocalUri, listLocalDirectory } from "../files/localFiles";
import { sendSampleShare } from "../services/shareIntent";
import { seedLuts, seedPhotos } from "./seedRecords";

async function deleteAllData() {
  localStorage.clear();
  for (const { uri } of await listLocalDirectory(getLocalUri(""))) await deleteLocalEntry(uri);
}

/** URL parameters that act once before the app starts, in this order. */
const LAUNCH_ACTIONS = {
  reset: deleteAllData,
  photos: (count) => seedPhotos(Number(count)),
  luts: (count) => seedLuts(Number(count)),
  share: (count) => sendSampleShare(Number(count)),
  corrupt: (collectionName) => localStorage.setItem(getStorageKey(collectionName), '{"version'),
  fail: (method) => failCalls(method, { count: Infinity }),
  suspend: (method) => suspendCalls(method),
};

export const LAUNCH_ACTION_NAMES = Object.keys(LAUNCH_ACTIONS);

/** Runs the actions in the URL and removes them from it, so that a reload is a plain restart. */
export async function runLaunchActions() {
  const url = new URL(location.href);
  for (const [name, runAction] of Object.entries(LAUNCH_ACTIONS)) {
    if (url.searchParams.has(name)) await runAction(url.searchParams.get(name));
    url.searchParams.delete(name);
  }
  history.replaceState(null, "", url);
}
