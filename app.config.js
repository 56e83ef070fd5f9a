const { version } = require("./package.json");

const APP_IDENTIFIER = "app.printlight";
const BACKGROUND_COLOR = "#000000";

/** Above the gallery's limit of 500, so that the app can say how many photos were not added. */
const MAX_SHARED_IMAGE_COUNT = 2000;

/** Set by `npm run ios` and `npm run android`, whose builds load JavaScript from Metro. */
const isDevelopment = process.env.PRINTLIGHT_DEVELOPMENT === "1";

/** Declared by Expo's template or by a library, and not needed. */
const blockedPermissions = [
  "ACCESS_NETWORK_STATE",
  "READ_MEDIA_AUDIO",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VIDEO",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "SYSTEM_ALERT_WINDOW",
  ...(isDevelopment ? [] : ["INTERNET"]),
].map((name) => `android.permission.${name}`);

/** Apple's reason codes for the APIs that React Native and expo-file-system call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

const photosPermission = "Printlight needs this to put your exports in the Printlight album.";
const savePhotosPermission = "Printlight saves the photos that you export to your library.";

module.exports = {
  name: "Printlight",
  slug: "printlight",
  scheme: "printlight",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: "#ffaa00",
  icon: "./assets/images/icon-light.png",
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    icon: {
      light: "./assets/images/icon-light.png",
      dark: "./assets/images/icon-dark.png",
      tinted: "./assets/images/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: "./assets/images/icon-adaptive.png",
      monochromeImage: "./assets/images/icon-monochrome.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    allowBackup: false,
    blockedPermissions,
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    "./plugins/withoutDataExtraction",
    [
      "expo-build-properties",
      { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-image-picker",
      { photosPermission, cameraPermission: false, microphonePermission: false },
    ],
    [
      "expo-media-library",
      {
        photosPermission,
        savePhotosPermission,
        granularPermissions: [],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      "expo-share-intent",
      {
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
        },
        // The extension shows progress, and can present an alert only once its view has appeared.
        iosHideView: false,
        androidIntentFilters: ["image/*"],
        androidMultiIntentFilters: ["image/*"],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
