/**
 * A control sets a `condition`, calls a `method` of the dev API, or restarts the app with a
 * `launchAction`. `options` maps button labels to values; a control without them is a switch.
 */
export const CONTROL_SECTIONS = [
  {
    title: "Phone",
    controls: [
      {
        label: "Platform",
        condition: "os",
        options: { iOS: "ios", Android: "android" },
        needsRelaunch: true,
      },
      {
        label: "Screen",
        condition: "screen",
        options: { Small: "360x640", Medium: "390x844", Large: "430x932" },
      },
      {
        label: "Text size",
        condition: "textScale",
        options: { "100%": 100, "130%": 130 },
        needsRelaunch: true,
      },
      {
        label: "Photo access",
        condition: "access",
        options: { Full: "full", "Add only": "add-only", Denied: "denied" },
      },
      { label: "Safe-area insets", condition: "insets" },
      { label: "HEIC encoder", condition: "heicEncoder", needsRelaunch: true },
      { label: "App in background", condition: "background" },
      { label: "Android back button", method: "pressBackButton", options: { Press: null } },
    ],
  },
  {
    title: "Failures",
    controls: [
      { label: "Low storage", condition: "lowStorage" },
      { label: "Fail record writes", condition: "failStorageWrite" },
      { label: "Fail file writes", condition: "failFileWrite" },
      { label: "Fail encodes", condition: "failEncode" },
    ],
  },
  {
    title: "Data",
    controls: [
      {
        label: "Fill the gallery",
        launchAction: "photos",
        options: { 12: 12, 490: 490, 500: 500 },
      },
      { label: "Fill the LUT library", launchAction: "luts", options: { 6: 6, 300: 300 } },
      { label: "Share photos to the app", method: "sendSampleShare", options: { 1: 1, 20: 20 } },
      {
        label: "Corrupt",
        launchAction: "corrupt",
        options: { Photos: "photos", Edits: "editSettings", LUTs: "luts" },
      },
      { label: "Fresh install", launchAction: "reset", options: { "Erase all data": 1 } },
    ],
  },
];
