export const MAX_PHOTO_COUNT = 500;

/** Enforced by decodePhoto in modules/photo-codec, from the file's header. */
export const MAX_MEGAPIXELS = 120;
