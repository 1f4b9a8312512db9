import { Refusal } from '@tercet/core';
import { readToken } from './sessionTokens.js';

const TIMEOUT_MS = 30_000;

/** For a megabyte or more over a weak connection. */
export const LONG_TIMEOUT_MS = 120_000;

/** A Wi-Fi's login page answers 200 too. Our server never answers with text. */
function refuseText(response) {
  if (response.data && typeof response.data === 'string') throw new Refusal('serverUnreachable');
  return response;
}

/** `signal` ends every call when the account closes, so none goes out under the next one's token. */
export function createBackend({ http, addresses, keychain, signal }) {
  const backend = http.create({ baseURL: addresses.api, timeout: TIMEOUT_MS, signal });
  backend.interceptors.request.use(async request => {
    const token = await readToken(keychain);
    if (token) request.headers.setAuthorization(`Bearer ${token}`, false);
    return request;
  });
  backend.interceptors.response.use(refuseText);
  return backend;
}

/** A server that answers, however badly, was reached: the athlete's connection is not to blame. */
export const failureOf = error => (error.response ? 'serverFailing' : 'serverUnreachable');

/** The code of our own server's refusal. A proxy's error page has none. */
export const errorCodeOf = error => error.response?.data?.error;
