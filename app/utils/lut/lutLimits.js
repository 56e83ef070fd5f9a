export const MAX_CUBE_MEGABYTES = 64;
export const MAX_CUBE_BYTE_COUNT = MAX_CUBE_MEGABYTES * 1024 * 1024;

// All records share one storage value, which Android cannot read back above 2 MB. This count and
// the name lengths keep it smaller whatever the records hold. The starter is not counted.
export const MAX_LUT_COUNT = 2000;
export const MAX_PACK_NAME_LENGTH = 40;
export const MAX_SUBDIRECTORY_LENGTH = 40;

export const MAX_DIRECTORY_DEPTH = 16;
export const MAX_ARCHIVE_DEPTH = 3;

/** Files and directories of any type that one import inspects. */
export const MAX_ENTRY_COUNT = 50_000;

/** Total size of the compressed inner archives that one import unpacks to disk. */
export const MAX_UNPACKED_GIGABYTES = 2;
export const MAX_UNPACKED_BYTE_COUNT = MAX_UNPACKED_GIGABYTES * 1024 ** 3;
