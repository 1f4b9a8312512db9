/* global TextEncoder */
import { fromByteArray } from 'base64-js';

export const shareBytes = (sharing, file, bytes) =>
  sharing.shareFile({ ...file, base64: fromByteArray(bytes) });

export const shareText = (sharing, file, text) =>
  shareBytes(sharing, file, new TextEncoder().encode(text));
