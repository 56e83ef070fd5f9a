import { closeOutputFile, openOutputFile, writeOutputFile } from "../files/syncFiles";
import { renderScene } from "../samples/renderScene";
import { decodePhoto } from "./decodePhoto";
import { encodeJpeg } from "./encodeJpeg";

const TASKS = {
  decodePhoto,
  encodeJpeg,
  renderScene,
  openOutputFile,
  writeOutputFile,
  closeOutputFile,
};

self.onmessage = async ({ data: { taskName, options }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await TASKS[taskName](options) });
  } catch ({ code, message }) {
    replyPort.postMessage({ error: { code, message } });
  }
};

self.postMessage("ready");
