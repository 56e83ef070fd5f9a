import starterLutUrl from "../../assets/luts/daylight-print.cube";
import { registerExternalFile } from "../files/pickedFiles";

export const bundledAssets = {
  async getStarterLutUri() {
    const response = await fetch(starterLutUrl);
    return registerExternalFile(await response.blob()).uri;
  },
};
