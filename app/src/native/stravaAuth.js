import { authorize } from 'react-native-app-auth';

// AppAuth gives a closed browser no code of its own: Android words it, and iOS numbers it -3
// within a translated sentence.
const isCancel = ({ code, message }) =>
  code === 'access_denied' ||
  message.includes('User cancelled flow') ||
  (message.includes('org.openid.appauth.general') && /-3\b/.test(message));

export const stravaAuth = {
  /** Shows Strava's consent page. Our server makes the request and exchanges the code. */
  async authorize({ authorizeUrl, tokenUrl, clientId, redirectUri, scope, state }) {
    try {
      // AppAuth rejects a redirect whose state differs from this one.
      const { authorizationCode, scopes } = await authorize({
        serviceConfiguration: { authorizationEndpoint: authorizeUrl, tokenEndpoint: tokenUrl },
        clientId,
        redirectUrl: redirectUri,
        // One entry, since Strava wants commas where AppAuth would put spaces.
        scopes: [scope],
        // Without `force`, an athlete who once unticked their activities is never asked again.
        additionalParameters: { state, approval_prompt: 'force' },
        skipCodeExchange: true,
        usePKCE: false,
        useNonce: false,
      });
      return { code: authorizationCode, scope: scopes.join(',') };
    } catch (error) {
      if (isCancel(error)) return null;
      throw error;
    }
  },
};
