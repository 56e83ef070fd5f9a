import * as v from "valibot";
import { withTemporaryFile } from "../../utils/files/withTemporaryFile";
import { lutSchema } from "../../utils/session/recordSchemas";
import { STARTER_LUT } from "../../utils/session/starterLut";
import { getPreferences, savePreferences } from "../preferences";

export async function seedStarterLut(runtime) {
  if (getPreferences(runtime).starterSeeded) return;
  const { fileSystem, bundledAssets } = runtime.services;
  const { luts } = runtime.database;

  if (!luts.get(STARTER_LUT.id)) {
    const record = v.parse(lutSchema, { ...STARTER_LUT, importedAt: new Date().toISOString() });
    await withTemporaryFile(fileSystem, "cube", async (temporaryUri) => {
      await fileSystem.copyFile(await bundledAssets.getStarterLutUri(), temporaryUri);
      await luts.addWithFile(record, temporaryUri);
    });
  }
  await savePreferences(runtime, { starterSeeded: true });
}
