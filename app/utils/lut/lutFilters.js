/**
 * @typedef {object} LutFilter
 * @property {string} key
 * @property {string} label
 * @property {string} [icon]
 * @property {(luts: object[]) => object[]} selectLuts
 */

const MAX_RECENT_COUNT = 12;

export const ALL_FILTER = { key: "all", label: "All", selectLuts: (luts) => luts };

export const FAVORITES_FILTER = {
  key: "favorites",
  label: "Favourites",
  selectLuts: (luts) => luts.filter((lut) => lut.isFavorite),
};

export const RECENT_FILTER = {
  key: "recent",
  label: "Recent",
  selectLuts: (luts) =>
    luts
      .filter((lut) => lut.lastUsedAt !== null)
      .sort((first, second) => Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt))
      .slice(0, MAX_RECENT_COUNT),
};

export function listPackNames(luts) {
  return [...new Set(luts.map((lut) => lut.packName))].filter((packName) => packName !== null);
}

export function selectPackLuts(luts, packName) {
  return luts.filter((lut) => lut.packName === packName);
}

/** @returns {LutFilter[]} The fixed filters, then one for each pack of `luts`. */
export function listLutFilters(luts) {
  const packFilters = listPackNames(luts).map((packName) => ({
    key: `pack:${packName}`,
    label: packName,
    icon: "folder",
    selectLuts: (candidates) => selectPackLuts(candidates, packName),
  }));
  return [ALL_FILTER, FAVORITES_FILTER, RECENT_FILTER, ...packFilters];
}
