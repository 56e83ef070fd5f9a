import * as v from "valibot";
import { DEFAULT_INPUT_SPACE_KEY, INPUT_SPACES } from "../color/inputSpaces";
import { ADJUSTMENTS } from "../edit/adjustments";
import { EXPORT_FORMATS, PROXY_SIZES, QUALITY_RANGE } from "./options";

// A field added after format version 1 is optional with a default, so earlier data opens unchanged.

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const dimensionSchema = v.pipe(countSchema, v.minValue(1));
const rgbSchema = v.tuple([v.number(), v.number(), v.number()]);
// Relative to the document directory, whose absolute path changes when iOS updates the app.
const relativePathSchema = v.pipe(v.string(), v.regex(/^([\w-]+\/)+[\w-]+\.\w+$/));
const inputSpaceSchema = v.picklist(INPUT_SPACES.map((inputSpace) => inputSpace.key));
const exportFormatSchema = v.picklist(EXPORT_FORMATS.map((format) => format.value));

function createRangeSchema({ min, max, step }) {
  const schema = v.pipe(v.number(), v.minValue(min), v.maxValue(max));
  return Number.isInteger(step) ? v.pipe(schema, v.integer()) : schema;
}

const editValueEntries = {
  lutId: v.nullable(idSchema),
  ...Object.fromEntries(ADJUSTMENTS.map((range) => [range.key, createRangeSchema(range)])),
};

export const lutSchema = v.object({
  id: idSchema,
  name: v.string(),
  kind: v.picklist(["1D", "3D"]),
  size: dimensionSchema,
  domainMin: rgbSchema,
  domainMax: rgbSchema,
  filePath: relativePathSchema,
  isBuiltIn: v.boolean(),
  importedAt: timestampSchema,
  sortIndex: countSchema,
  // The space to which a photo is converted before this LUT.
  inputSpace: v.optional(inputSpaceSchema, DEFAULT_INPUT_SPACE_KEY),
  // The space that the LUT was made for, detected or chosen. Adapting copies it to `inputSpace`.
  intendedInputSpace: v.optional(inputSpaceSchema, DEFAULT_INPUT_SPACE_KEY),
  // The imported directory or archive. Its name is unique and identifies the pack.
  packName: v.optional(v.nullable(v.string()), null),
  // Text for display, never a path.
  subdirectory: v.optional(v.string(), ""),
  isFavorite: v.optional(v.boolean(), false),
  lastUsedAt: v.optional(v.nullable(timestampSchema), null),
});

export const photoSchema = v.object({
  id: idSchema,
  fileName: v.string(),
  sourceUri: v.string(),
  localCopyPath: relativePathSchema,
  proxyPath: relativePathSchema,
  // Upright dimensions, after `orientation` is applied.
  width: dimensionSchema,
  height: dimensionSchema,
  orientation: createRangeSchema({ min: 1, max: 8, step: 1 }),
  format: v.picklist(["jpeg", "heic", "raw-preview", "png"]),
  // True for a camera JPEG that declares Adobe RGB by its R03 tag and has no ICC profile.
  assumeAdobeRgb: v.boolean(),
  addedAt: timestampSchema,
  settingsId: idSchema,
  selected: v.boolean(),
  exportState: v.picklist(["none", "queued", "exporting", "done", "failed"]),
  lastError: v.nullable(v.string()),
});

export const editSettingsSchema = v.object({
  id: idSchema,
  ...editValueEntries,
  updatedAt: timestampSchema,
});

export const presetSchema = v.object({
  id: idSchema,
  name: v.string(),
  // `values.lutId` is kept when that LUT is deleted, and `lutName` then says which one it was.
  values: v.object(editValueEntries),
  lutName: v.nullable(v.string()),
  createdAt: timestampSchema,
});

export const exportJobSchema = v.object({
  id: idSchema,
  photoIds: v.array(idSchema),
  format: exportFormatSchema,
  quality: createRangeSchema(QUALITY_RANGE),
  saveToAlbum: v.boolean(),
  status: v.picklist(["pending", "running", "cancelled", "finished"]),
  done: countSchema,
  failed: countSchema,
  startedAt: timestampSchema,
  destination: v.picklist(["library", "share"]),
  includeLocation: v.boolean(),
  // Limit of the long edge in pixels, or null for full size.
  maxSize: v.nullable(dimensionSchema),
  // By photo id, captured when the job starts. `lut.filePath` is the job's own copy of the file.
  items: v.record(
    idSchema,
    v.object({
      outputName: v.string(),
      values: v.object(editValueEntries),
      lut: v.nullable(v.pick(lutSchema, ["id", "filePath", "inputSpace"])),
    }),
  ),
  withoutAlbumCount: countSchema,
  incompleteMetadataNames: v.array(v.string()),
  // The photo that the previous launch found in the state "exporting".
  interruptedPhotoId: v.nullable(idSchema),
});

export const preferencesSchema = v.object({
  id: idSchema,
  defaultFormat: exportFormatSchema,
  defaultQuality: createRangeSchema(QUALITY_RANGE),
  albumDefault: v.boolean(),
  proxySize: v.picklist(PROXY_SIZES),
  starterSeeded: v.boolean(),
});
