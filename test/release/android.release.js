const { AndroidConfig, XML } = require("expo/config-plugins");
const { getReleasePath, readReleaseFile } = require("./releaseFiles");

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let manifest;

function listPermissions({ isRemoved }) {
  return manifest.manifest["uses-permission"]
    .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
    .map((element) => element.$["android:name"].replace("android.permission.", ""))
    .sort();
}

beforeAll(async () => {
  manifest = await readAndroidManifestAsync(
    getReleasePath("android/app/src/main/AndroidManifest.xml"),
  );
});

test("the manifest requests only the documented permissions", () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    "ACCESS_MEDIA_LOCATION",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test.each([
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "READ_MEDIA_AUDIO",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VIDEO",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
])("no library can add %s", (permission) => {
  expect(listPermissions({ isRemoved: true })).toContain(permission);
});

test("backup is off", () => {
  expect(getMainApplicationOrThrow(manifest).$["android:allowBackup"]).toBe("false");
});

test.each(["cloud-backup", "device-transfer"])("%s excludes files and records", async (section) => {
  const resource = getMainApplicationOrThrow(manifest).$["android:dataExtractionRules"];
  const rules = await XML.parseXMLAsync(
    readReleaseFile(`android/app/src/main/res/${resource.slice(1)}.xml`),
  );
  const domains = rules["data-extraction-rules"][section][0].exclude.map((rule) => rule.$.domain);
  expect(domains).toEqual(expect.arrayContaining(["file", "database"]));
});

test.each(["SEND", "SEND_MULTIPLE"])("the main activity accepts images by %s", (action) => {
  const filter = getMainActivityOrThrow(manifest)["intent-filter"].find(
    (element) => element.action[0].$["android:name"] === `android.intent.action.${action}`,
  );
  expect(filter.data.map((element) => element.$["android:mimeType"])).toEqual(["image/*"]);
});

test("the minimum API level is 29", () => {
  expect(readReleaseFile("android/gradle.properties")).toMatch(/^android\.minSdkVersion=29$/m);
});
