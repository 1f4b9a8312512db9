import { text } from '../settingFields.js';
import { createTokenVerifier } from './identityTokens.js';

export const googleSignInSettings = { GOOGLE_WEB_CLIENT_ID: text, GOOGLE_IOS_CLIENT_ID: text };

export const GOOGLE = {
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleSignIn(settings, clock, { issuer, keysUrl } = GOOGLE) {
  const audience = [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID];
  const verifyToken = createTokenVerifier({ keysUrl, issuer, audience }, clock);
  return {
    async verify({ identityToken }) {
      const claims = await verifyToken(identityToken);
      return { subject: claims.sub, name: claims.name };
    },
  };
}
