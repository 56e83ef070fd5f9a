export const STARTER_LUT_ID = "daylight-print";

/** The record of assets/luts/daylight-print.cube, so that the first launch parses nothing. */
export const STARTER_LUT = {
  id: STARTER_LUT_ID,
  name: "Daylight Print",
  kind: "3D",
  size: 33,
  domainMin: [0, 0, 0],
  domainMax: [1, 1, 1],
  filePath: `luts/${STARTER_LUT_ID}.cube`,
  isBuiltIn: true,
  sortIndex: 0,
};
