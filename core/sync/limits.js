/** Of the sync protocol and the records that it carries. */
export const SYNC_VERSION = 2;

export const MAX_SYNC_ENTRIES = 50;
export const MAX_KNOWN_USERS = 100;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

// Not SVG, which can hold scripts.
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/heic', 'image/gif'];
