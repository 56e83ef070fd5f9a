const plist = require("@expo/plist").default;
const { readReleaseFile } = require("./releaseFiles");

function readPlist(relativePath) {
  return plist.parse(readReleaseFile(`ios/${relativePath}`));
}

const appInfo = readPlist("Printlight/Info.plist");
const extensionInfo = readPlist("ShareExtension/ShareExtension-Info.plist");

test.each(["Printlight", "ShareExtension"])(
  "the privacy manifest of %s declares no tracking and no collected data",
  (target) => {
    expect(readPlist(`${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  },
);

test.each(["NSPhotoLibraryUsageDescription", "NSPhotoLibraryAddUsageDescription"])(
  "%s names the app",
  (key) => {
    expect(appInfo[key]).toMatch(/^Printlight /);
  },
);

test.each(["NSCameraUsageDescription", "NSMicrophoneUsageDescription"])("%s is absent", (key) => {
  expect(appInfo[key]).toBeUndefined();
});

test("the app adopts the scene life cycle, which the iOS 27 SDK requires", () => {
  expect(appInfo.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
  });
});

test("the Xcode project builds the share extension", () => {
  expect(readReleaseFile("ios/Printlight.xcodeproj/project.pbxproj")).toContain(
    "ShareExtension.appex",
  );
});

test("the share extension has the app's name", () => {
  expect(extensionInfo.CFBundleDisplayName).toBe("Printlight");
});

test("the share extension accepts more images than the gallery holds", () => {
  const rule = extensionInfo.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
  expect(rule.NSExtensionActivationSupportsImageWithMaxCount).toBeGreaterThan(500);
});

test.each(["Printlight", "ShareExtension"])("%s belongs to the one App Group", (target) => {
  const entitlements = readPlist(`${target}/${target}.entitlements`);
  expect(entitlements["com.apple.security.application-groups"]).toEqual(["group.app.printlight"]);
});

test("the share extension writes to the directory that the app lists", () => {
  expect(readReleaseFile("ios/ShareExtension/ShareViewController.swift")).toContain(
    '"shared-photos"',
  );
});
