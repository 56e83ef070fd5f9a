import { DOMParser } from "@xmldom/xmldom";
import { load } from "exifreader";
import { copyMetadata } from "../../../modules/photo-codec/metadata/copyMetadata";
import { PLAIN_JPEG } from "./jpegFixtures";

export const OUTPUT_SIZE = { width: 300, height: 400 };

/** Calls `copyMetadata`, and adds the `tags` that exifreader finds in its output. */
export function copyAndRead(sourceBytes, params) {
  const result = copyMetadata({ sourceBytes, encodedBytes: PLAIN_JPEG, ...OUTPUT_SIZE, ...params });
  const bytes = Buffer.from(result.bytes);
  const tags = load(bytes, { expanded: true, domParser: new DOMParser() });
  return { bytes, isComplete: result.isComplete, tags };
}
