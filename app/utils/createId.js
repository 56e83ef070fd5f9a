import { customAlphabet } from "nanoid/non-secure";

/** Returns a random identifier that is safe as a file name on case-insensitive file systems. */
export const createId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 14);
