import * as v from "valibot";
import { createId } from "../../utils/createId";
import { formatLocation } from "../../utils/lut/describeLut";
import { detectInputSpace } from "../../utils/lut/detectInputSpace";
import { removeExtension } from "../../utils/lut/fileNames";
import { listPackNames } from "../../utils/lut/lutFilters";
import { MAX_PACK_NAME_LENGTH, MAX_SUBDIRECTORY_LENGTH } from "../../utils/lut/lutLimits";
import { lutSchema } from "../../utils/session/recordSchemas";
import { createNameAllocator, normalizeName, truncateName } from "../../utils/text/names";

function getBaseName({ fileName }, { title }) {
  return (
    normalizeName(removeExtension(fileName ?? "")) || normalizeName(title ?? "") || "Untitled LUT"
  );
}

/** Leaves out a directory that repeats its parent's name, as the one inside "Film.zip" does. */
function formatSubdirectory(directoryNames) {
  const names = directoryNames.map(normalizeName);
  const distinctNames = names.filter((name, index) => index > 0 && name !== names[index - 1]);
  return truncateName(formatLocation(distinctNames), MAX_SUBDIRECTORY_LENGTH);
}

/** Returns `buildRecord(source, cube)` for one import, whose names differ from `existingLuts`. */
export function createRecordBuilder(existingLuts) {
  const allocateLutName = createNameAllocator(existingLuts.map((lut) => lut.name));
  const allocatePackName = createNameAllocator(listPackNames(existingLuts), MAX_PACK_NAME_LENGTH);
  const packNamesByRoot = new Map();
  let sortIndex = Math.max(0, ...existingLuts.map((lut) => lut.sortIndex));

  function getPackName([rootName]) {
    if (rootName === undefined) return null;
    if (!packNamesByRoot.has(rootName)) {
      packNamesByRoot.set(rootName, allocatePackName(normalizeName(rootName) || "Untitled pack"));
    }
    return packNamesByRoot.get(rootName);
  }

  return function buildRecord(source, cube) {
    const { directoryNames } = source;
    const { kind, size, domainMin, domainMax, title, comments } = cube;
    const id = createId();
    const name = getBaseName(source, cube);
    sortIndex += 1;
    return v.parse(lutSchema, {
      id,
      name: allocateLutName(name),
      kind,
      size,
      domainMin,
      domainMax,
      filePath: `luts/${id}.cube`,
      isBuiltIn: false,
      importedAt: new Date().toISOString(),
      sortIndex,
      intendedInputSpace: detectInputSpace({ name, directoryNames, title, comments }),
      packName: getPackName(directoryNames),
      subdirectory: formatSubdirectory(directoryNames),
    });
  };
}
