const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

// A `file` here is a path on the computer, or { name, buffer }.

function loadFile(file) {
  if (typeof file !== "string") return { name: file.name, buffer: Buffer.from(file.buffer) };
  return { name: path.basename(file), buffer: fs.readFileSync(file) };
}

/** The last match is on the top screen or sheet. */
function getButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last();
}

async function tapButtons(page, ...names) {
  for (const name of names) await getButton(page, name).tap();
}

function getPicker(page) {
  return page.getByRole("dialog", { name: "System picker" });
}

/** Chooses `files` in the open picker. */
async function chooseFiles(page, files) {
  const areAllPaths = files.every((file) => typeof file === "string");
  const inputs = areAllPaths
    ? files
    : files.map((file) => ({ ...loadFile(file), mimeType: "application/octet-stream" }));
  await getPicker(page).getByLabel("Choose from computer").setInputFiles(inputs);
}

/** Writes a directory that is deleted when `page` closes. A file's `name` may hold slashes. */
function writeTemporaryDirectory(page, { name, files }) {
  const parentPath = fs.mkdtempSync(path.join(os.tmpdir(), "printlight-"));
  page.once("close", () => fs.rmSync(parentPath, { recursive: true }));
  for (const file of files.map(loadFile)) {
    const filePath = path.join(parentPath, name, file.name);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, file.buffer);
  }
  return path.join(parentPath, name);
}

/** Picks `files` from the gallery. It resolves when the import starts, as the next two do. */
async function addPhotos(page, files) {
  await getButton(page, "Add photos").tap();
  await chooseFiles(page, files);
}

/** Picks `files` from the LUT library. */
async function importLutFiles(page, files) {
  await getButton(page, "Import files").tap();
  await chooseFiles(page, files);
}

/** Picks `directory`, a path or { name, files }, from the LUT library. */
async function importLutDirectory(page, directory) {
  const directoryPath =
    typeof directory === "string" ? directory : writeTemporaryDirectory(page, directory);
  await getButton(page, "Import folder").tap();
  await getPicker(page).getByLabel("Choose from computer").setInputFiles(directoryPath);
}

/** Sends `files` to the running app from the system share sheet. */
function sendShare(page, files) {
  const encodedFiles = files
    .map(loadFile)
    .map(({ name, buffer }) => [name, buffer.toString("base64")]);
  return page.evaluate((entries) => {
    const sharedFiles = entries.map(
      ([name, base64]) => new File([Uint8Array.fromBase64(base64)], name),
    );
    return window.printlightDev.sendShare(sharedFiles);
  }, encodedFiles);
}

module.exports = {
  addPhotos,
  getButton,
  importLutDirectory,
  importLutFiles,
  sendShare,
  tapButtons,
};
