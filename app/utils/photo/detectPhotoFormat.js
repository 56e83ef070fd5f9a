const SIGNATURE_LENGTH = 64;

/** `extension` names the stored copy; iOS chooses a RAW decoder partly by it. */
const SIGNATURES = [
  { pattern: /^\xff\xd8\xff/, format: "jpeg", extension: "jpg" },
  { pattern: /^\x89PNG\r\n/, format: "png", extension: "png" },
  { pattern: /^.{4}ftyp(.{4})*?he(ic|ix|im|is|vc|vx)/s, format: "heic", extension: "heic" },
  { pattern: /^.{4}ftypcrx /s, format: "raw-preview", extension: "cr3" },
  { pattern: /^FUJIFILMCCD-RAW/, format: "raw-preview", extension: "raf" },
  { pattern: /^(IIR[OS]|MMOR)/, format: "raw-preview", extension: "orf" },
  { pattern: /^IIU\0/, format: "raw-preview", extension: "rw2" },
  { pattern: /^II\*\0.{4}CR/s, format: "raw-preview", extension: "cr2" },
];

const TIFF_SIGNATURE = /^(II\*\0|MM\0\*)/;
const TIFF_BASED_RAW_EXTENSIONS = ["3fr", "arw", "iiq", "nef", "nrw", "pef", "srw"];
const PLAIN_TIFF_EXTENSIONS = ["tif", "tiff"];

/**
 * Returns `{ format, extension }` from the first bytes of a file, or null for an unsupported one.
 * Pickers rename files, so `fileName` only separates the formats that share the TIFF signature.
 */
export function detectPhotoFormat(bytes, fileName) {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const match = SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (match) return { format: match.format, extension: match.extension };

  const nameExtension = fileName?.split(".").at(-1).toLowerCase();
  if (!TIFF_SIGNATURE.test(signature) || PLAIN_TIFF_EXTENSIONS.includes(nameExtension)) return null;
  return {
    format: "raw-preview",
    extension: TIFF_BASED_RAW_EXTENSIONS.includes(nameExtension) ? nameExtension : "dng",
  };
}
