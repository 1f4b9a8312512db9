import { HttpError } from '../HttpError.js';

export const STORE_TIMEOUT_MS = 10_000;

export const invalidReceipt = cause => new HttpError(422, 'invalid_receipt', { cause });

export const storeUnavailable = cause => new HttpError(503, 'store_unavailable', { cause });
