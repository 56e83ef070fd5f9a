import { getStorageKey } from "../app/storage/storedValue";
import { getConditions, setConditions } from "./device/conditions";
import { clearCalls, failCalls, getCalls, resumeCalls, suspendCalls } from "./device/serviceCalls";
import { listSavedFiles } from "./files/savedFiles";
import { browserServices } from "./services/browserServices";
import { sendSampleShare, sendShare } from "./services/shareIntent";
import { pressBackButton } from "./services/system";

function readStoredRecords(collectionName) {
  return JSON.parse(localStorage.getItem(getStorageKey(collectionName)))?.records ?? [];
}

/** `window.printlightDev`, for the workbench, tests and benchmarks. See docs/development.md. */
export const devApi = {
  getConditions,
  setConditions,
  pressBackButton,
  sendShare,
  sendSampleShare,
  getCalls,
  clearCalls,
  failCalls,
  suspendCalls,
  resumeCalls,
  listSavedFiles,
  readStoredRecords,
  services: browserServices,
};
