const { zipSync } = require("fflate");
const { openApp } = require("./app");
const { getButton } = require("./pickers");

async function openLibrary(page, parameters) {
  await openApp(page, parameters);
  await getButton(page, "LUT library").tap();
}

/** The library's mounted rows or tiles: all of them, or the one of the LUT called `name`. */
function getLutRows(page, name) {
  return page.getByRole("button", { name: name ? `${name}, ` : /, [13]D · / });
}

/** Returns { name, buffer } for an archive of `files`, whose names may hold slashes. */
function createZipFile(name, files) {
  const contents = Object.fromEntries(files.map((file) => [file.name, file.buffer]));
  return { name, buffer: Buffer.from(zipSync(contents)) };
}

module.exports = { createZipFile, getLutRows, openLibrary };
