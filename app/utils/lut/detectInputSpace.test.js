import { detectInputSpace } from "./detectInputSpace";

function detectSpace(fields) {
  return detectInputSpace({
    name: "Look",
    directoryNames: [],
    title: null,
    comments: [],
    ...fields,
  });
}

const NAMES_BY_SPACE = {
  "s-log3": [
    "SLog3SGamut3.CineToLC-709",
    "SGamut3CineSLog3_To_Cine+709",
    "Warm (S-Log 3)",
    "sonyslog3_warm",
    "Neutral_709_SLOG3_65x",
    "Day to Night S-Log3",
    "slog3torec709",
    "Vlog Warm SLog3",
    "From_SLog3_To_SLog2-709",
  ],
  "v-log": [
    "VLog_to_V709_forV35",
    "Warm V-Log",
    "Warm_VLOG",
    "GH5 Vlog Warm",
    "Warm V-Log L",
    "VLog2Rec709",
    "Warm_VLog_sRGB_65",
    "To Rec709 from V-Log",
  ],
  "f-log": ["XT3_FLog_FGamut_to_ETERNA_BT.709_33grid", "Warm F-LOG"],
  "f-log2": ["XH2S_FLog2_FGamut_to_WDR_BT.709", "Warm F-Log 2"],
  logc3: ["AlexaV3_K1S1_LogC2Video_Rec709", "ARRI Log C Warm", "Warm_LogC3"],
  "d-log": ["DJI_X5_DLOG2sRGB_Improv", "DJI Mavic 3 D-Log to Rec.709 V1"],
  "apple-log": ["AppleLogToRec709-v1.0", "Warm - Apple Log"],
  "display-p3": ["Warm DisplayP3", "warm_display_p3"],
  srgb: [
    "Rec709 to V-Log",
    "709toSLog3",
    "sRGB2VLog",
    "Rec.709 -> LogC",
    "Linear to Panasonic V-Log",
    "Convert to S-Log3",
    "Travel Vlog",
    "VLOG WARM 01",
    "Analog C41",
    "Catalog 3",
    "Warm S-Log2",
    "DJI D-Log M to Rec.709",
    "ARRI_LogC4-to-Gamma24",
    "FLog2C_to_ETERNA",
    "Apple Log 2 Warm",
    "CanonLog3 to S-Log3",
    "N-Log Warm",
  ],
};

describe.each(Object.entries(NAMES_BY_SPACE))("a name that means %s", (expected, names) => {
  test.each(names)("%s", (name) => {
    expect(detectSpace({ name })).toBe(expected);
  });
});

test.each([
  [["Input:   Panasonic V-Log", "Output:  sRGB"], "v-log"],
  [["OUTPUT_COLORSPACE V-Log"], "srgb"],
  [["Input: Rec.709, output: V-Log"], "srgb"],
  [["Gamma:F-Log2 to ETERNA", "Gamut:F-Gamut to ITU-R BT.709"], "f-log2"],
  [["LUMIXPHOTOSTYLE VLOG"], "v-log"],
  [["conversion LUT, logc2video, itu709"], "logc3"],
  [["More at https://example.com/s-log3-luts"], "srgb"],
])("the comments %j mean %s", (comments, expected) => {
  expect(detectSpace({ comments })).toBe(expected);
});

test.each([
  [["Film", "Sony S-Log3", "Warm"], "s-log3"],
  [["Film for Apple Log"], "apple-log"],
  [["S-Log3 Film", "Rec.709"], "srgb"],
  [["S-Log3 Film", "C-Log"], "srgb"],
  [["Film SLog3 VLog"], "srgb"],
  [["Film (Rec709 + S-Log3)"], "srgb"],
  [["Cinematic Vlog LUTs"], "srgb"],
])("the directories %j mean %s", (directoryNames, expected) => {
  expect(detectSpace({ directoryNames })).toBe(expected);
});

test("the title is read when nothing else states a space", () => {
  expect(detectSpace({ title: "Nature from V-Log to sRGB" })).toBe("v-log");
});

test("a declared input takes precedence over the name", () => {
  expect(detectSpace({ name: "Warm_Rec709", comments: ["Input: S-Log3"] })).toBe("s-log3");
});

test("a conversion to log takes precedence over its directory", () => {
  expect(detectSpace({ name: "Photo to V-Log", directoryNames: ["Film", "V-Log"] })).toBe("srgb");
});
