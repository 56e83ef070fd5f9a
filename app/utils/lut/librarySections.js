import { listPackNames, selectPackLuts } from "./lutFilters";

/** Returns `{ key, title, packName, luts }` for the starter, the single files and each pack. */
export function groupLutsByPack(luts) {
  const importedLuts = luts.filter((lut) => !lut.isBuiltIn);
  const packSections = listPackNames(importedLuts).map((packName) => ({
    key: `pack:${packName}`,
    title: packName,
    packName,
    luts: selectPackLuts(importedLuts, packName),
  }));
  return [
    { key: "built-in", title: "Starter", luts: luts.filter((lut) => lut.isBuiltIn) },
    { key: "files", title: "Your LUTs", luts: selectPackLuts(importedLuts, null) },
    ...packSections,
  ].filter((section) => section.luts.length > 0);
}

/** Flattens `sections` into the items of a virtual list: a header, then rows of `columnCount`. */
export function listLibraryItems(sections, columnCount) {
  return sections.flatMap((section) => {
    const rowCount = Math.ceil(section.luts.length / columnCount);
    const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
      const luts = section.luts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
      const isLast = rowIndex === rowCount - 1;
      return { type: "row", key: luts[0].id, luts, isFirst: rowIndex === 0, isLast };
    });
    return [{ type: "header", key: section.key, section }, ...rows];
  });
}
