const TIMEOUT_MS = 30_000;

/** `signal` ends every call when the account closes, so none goes out under the next one's token. */
export function createBackend({ http, addresses, keychain, signal }) {
  const backend = http.create({ baseURL: addresses.api, timeout: TIMEOUT_MS, signal });
  backend.interceptors.request.use(async request => {
    const token = await keychain.get();
    if (token) request.headers.setAuthorization(`Bearer ${token}`, false);
    return request;
  });
  return backend;
}
