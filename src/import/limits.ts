const KIB_PER_GIB = 1024 * 1024;

export const MAX_SCANNED_TEXT_LENGTH = 8 * 1024;
export const MAX_IMAGE_COUNT = 20;
export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
/** Of a CSV file or URI list. Millions of short lines would block the app for many seconds. */
export const MAX_LINE_COUNT = 200_000;
/** Objects, or arrays, of a JSON file. Parsing millions of empty ones would do the same. */
export const MAX_JSON_CONTAINER_COUNT = 500_000;
/** Valid and rejected entries of one file. */
export const MAX_ENTRY_COUNT = 5000;
/** A URI in a file can hold notes or hundreds of accounts, so it may exceed a QR code. */
export const MAX_FILE_URI_LENGTH = 128 * 1024;
/** QR codes of one Google Authenticator export. */
export const MAX_BATCH_SIZE = 500;

export const MAX_KDF_MEMORY_KIB = KIB_PER_GIB;
export const MAX_KDF_PARALLELISM = 16;
export const MAX_PBKDF2_ITERATION_COUNT = 2_000_000;
/** Argon2id memory multiplied by iterations. */
export const MAX_ARGON2_WORK_KIB = 10 * KIB_PER_GIB;
/** Each password slot of an Aegis vault costs one key derivation. Aegis writes at most two. */
export const MAX_PASSWORD_SLOT_COUNT = 4;
