import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import config from '../../app/config.json';

const LOGIN = 'alex';

// The phone's fakes replace the global.
const { fetch } = global;

/** Our real server, with the local Apple and Strava, for a launched phone to talk to. */
export async function startRealServer() {
  const child = fork(require.resolve('./serverProcess.js'), { execArgv: [] });
  const [{ url, settings }] = await once(child, 'message');
  const replies = [];

  function call(address, options) {
    if (!address.startsWith(`${url}/`)) throw new Error(`${address} is no local address`);
    const reply = fetch(address, options).then(async response => ({
      status: response.status,
      data: await response.text(),
    }));
    replies.push(reply);
    return reply;
  }

  async function post(address, body) {
    const headers = { 'Content-Type': 'application/json' };
    return JSON.parse(
      (await call(address, { method: 'POST', headers, body: JSON.stringify(body) })).data,
    );
  }

  function routeRequests() {
    const axios = require('axios');
    axios.defaults.adapter = async request => {
      const address = axios
        .getUri(request)
        .replace(config.addresses.api, url)
        .replace(config.addresses.stravaApi, `${url}/dev/strava/api/v3`);
      const { method, headers, data: body, validateStatus } = request;
      const reply = await call(address, { method, headers: headers.toJSON(), body });
      const response = { ...reply, headers: {}, config: request };
      if (!validateStatus || validateStatus(reply.status)) return response;
      throw new axios.AxiosError('Refused', 'ERR_BAD_RESPONSE', request, null, response);
    };
  }

  return {
    connect({ appleSheet, consentPage, isIphone }) {
      routeRequests();
      appleSheet.accept(async request => {
        const claims = {
          aud: isIphone ? settings.APPLE_BUNDLE_ID : settings.APPLE_SERVICES_ID,
          nonce: createHash('sha256').update(request.nonce).digest('hex'),
        };
        const issued = await post(`${url}/dev/identity`, {
          provider: 'apple',
          subject: LOGIN,
          claims,
        });
        return { token: issued.identityToken, code: issued.code };
      });
      consentPage.authorize.mockImplementation(async (...request) => {
        const [, , clientId, , [scope], , { authorizationEndpoint }] = request;
        const { code } = await post(authorizationEndpoint, {
          client_id: clientId,
          login: LOGIN,
          scope,
        });
        return { authorizationCode: code, scopes: [scope] };
      });
    },

    /** The phone's clock is ours to move, but the server answers in its own time. */
    async answerAll(phone) {
      while (replies.length) {
        await phone.act(() => Promise.allSettled(replies.splice(0)));
        await phone.settled(() => {});
      }
    },

    /** Whether Apple and Strava still grant us access. */
    async grants() {
      child.send(LOGIN);
      return (await once(child, 'message'))[0];
    },

    close() {
      child.disconnect();
      return once(child, 'exit');
    },
  };
}
