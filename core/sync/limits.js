const MB = 1024 * 1024;

export const MAX_SYNC_ENTRIES = 50;
export const MAX_IMAGE_BYTES = 5 * MB;
