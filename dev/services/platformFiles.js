import { saveFile } from "../files/savedFiles";

export const platformFiles = {
  async shareFiles(uris) {
    for (const uri of uris) await saveFile(uri, { destination: "share" });
  },

  // Browsers back up no site data.
  excludeFromBackup: async () => {},
};
