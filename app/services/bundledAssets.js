import { Asset } from "expo-asset";

/** Resolves to a URI of the starter LUT's .cube file that `fileSystem.copyFile` accepts. */
export async function getStarterLutUri() {
  // A release build reads the asset from the app package, not from the network.
  const [asset] = await Asset.loadAsync(require("../../assets/luts/daylight-print.cube"));
  return asset.localUri;
}
