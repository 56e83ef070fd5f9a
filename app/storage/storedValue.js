import * as v from "valibot";
import { CodedError } from "../utils/CodedError";

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), records: v.optional(v.unknown()) }),
);

export function getStorageKey(collectionName) {
  return `printlight.${collectionName}`;
}

export function encodeRecords(records) {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}

/**
 * Returns the records of `text` that match `schema`, each id once. `isDamaged` is true when
 * anything was dropped. Throws for a later format version, which must not be overwritten.
 */
export function decodeRecords(text, schema) {
  const envelope = v.safeParse(envelopeSchema, text);
  const { version, records: candidates } = envelope.success ? envelope.output : {};
  if (version > FORMAT_VERSION) {
    throw new CodedError(
      "ERR_FORMAT_VERSION",
      `Stored version ${version} is later than ${FORMAT_VERSION}`,
    );
  }
  if (!Array.isArray(candidates)) return { records: [], isDamaged: true };

  const recordsById = new Map();
  for (const candidate of candidates) {
    const { success, output } = v.safeParse(schema, candidate);
    if (success) recordsById.set(output.id, output);
  }
  return { records: [...recordsById.values()], isDamaged: recordsById.size < candidates.length };
}
