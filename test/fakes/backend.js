import axios, { AxiosError } from 'axios';
import { delay } from 'es-toolkit';

const REPLIES = {
  '/dev/identity': { provider: 'google', identityToken: 'from the dev issuer' },
  '/auth/session': { token: 'secret', isNew: true, user: { id: 'alex', displayName: 'Alex' } },
};

/** Our server as axios sees it: it signs an athlete in, and is out of reach but for `others`. */
export function answerOnlySignIn(others, { delayMs } = {}) {
  const requests = [];
  axios.defaults.adapter = async request => {
    const url = axios.getUri(request);
    requests.push({
      url,
      body: typeof request.data === 'string' ? JSON.parse(request.data) : request.data,
    });
    if (delayMs) await delay(delayMs);
    const data = { ...REPLIES, ...others }[new URL(url).pathname];
    if (!data) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return { status: 200, data, headers: {}, config: request };
  };
  return requests;
}
