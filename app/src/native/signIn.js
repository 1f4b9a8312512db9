import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import config from '../../config.json';

const joinName = (...parts) => compact(parts).join(' ') || undefined;

async function askAppleOnIos(nonce) {
  const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
    nonce,
  });
  const name = joinName(fullName?.givenName, fullName?.familyName);
  return { identityToken, code: authorizationCode, name };
}

async function askAppleOnAndroid(nonce) {
  appleAuthAndroid.configure({
    clientId: config.apple.servicesId,
    redirectUri: config.apple.redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
    state: uuid(),
    nonce,
  });
  const { id_token: identityToken, code, user } = await appleAuthAndroid.signIn();
  return { identityToken, code, name: joinName(user?.name?.firstName, user?.name?.lastName) };
}

const apple =
  Platform.OS === 'ios'
    ? { ask: askAppleOnIos, cancelled: appleAuth.Error.CANCELED }
    : { ask: askAppleOnAndroid, cancelled: appleAuthAndroid.Error.SIGNIN_CANCELLED };

export const signIn = {
  async apple() {
    // The library hashes the nonce for Apple; our server gets it raw.
    const nonce = uuid();
    try {
      return { provider: 'apple', nonce, ...(await apple.ask(nonce)) };
    } catch (error) {
      // iOS names a cancel in the code, Android in the message.
      if ([error.code, error.message].includes(apple.cancelled)) return null;
      throw error;
    }
  },

  async google() {
    GoogleSignin.configure(config.google);
    await GoogleSignin.hasPlayServices();
    const { type, data } = await GoogleSignin.signIn();
    if (type === 'cancelled') return null;
    // Tercet keeps its own session. Google's would skip the choice of account next time.
    await GoogleSignin.signOut();
    return { provider: 'google', identityToken: data.idToken };
  },
};
