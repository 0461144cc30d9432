const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_PHOTOS_PER_FIELD = 20;
export const MAX_LINES = 500;

export const MAX_RECORD_BYTES = MEGABYTE;
/** Every text, number, list and object in a record's JSON counts as one. */
export const MAX_VALUES = 25_000;
export const MAX_REQUEST_BYTES = 4 * MEGABYTE;
export const MAX_CHANGES_PER_PUSH = 50;

export const MAX_MEDIA_BYTES = 10 * MEGABYTE;
export const MAX_MEDIA_PIXELS = 25_000_000;
export const PHOTO_LONG_SIDE = 2048;
