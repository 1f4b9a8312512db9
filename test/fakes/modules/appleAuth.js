import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import { install, nativeError } from './install.js';

/** Apple's reply is given outright, or as a function of the request. */
const answer = reply => (typeof reply === 'function' ? reply(appleSheet.request()) : reply);

const onIos = () => {
  const { performRequest } = install('RNAppleAuthModule', {
    isSupported: true,
    performRequest: jest.fn(),
  });
  return {
    request: () => performRequest.mock.lastCall[0],
    accept: reply =>
      performRequest.mockImplementation(async () => {
        const { token, code, first = null, last = null } = await answer(reply);
        return {
          identityToken: token,
          authorizationCode: code,
          fullName: { givenName: first, familyName: last },
        };
      }),
    cancel: () => performRequest.mockRejectedValue(nativeError('1001', 'Cancelled')),
    fail: () => performRequest.mockRejectedValue(nativeError('1004', 'Refused')),
  };
};

const onAndroid = () => {
  const { configure, signIn } = install('RNAppleAuthModuleAndroid', {
    isSupported: true,
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    ResponseType: { ALL: 'ALL', CODE: 'CODE', ID_TOKEN: 'ID_TOKEN' },
    Scope: { ALL: 'ALL', EMAIL: 'EMAIL', NAME: 'NAME' },
    configure: jest.fn(),
    signIn: jest.fn(),
  });
  return {
    request: () => configure.mock.lastCall[0],
    accept: reply =>
      signIn.mockImplementation(async () => {
        const { token, code, first, last } = await answer(reply);
        return {
          id_token: token,
          code,
          ...(first && { user: { name: { firstName: first, lastName: last } } }),
        };
      }),
    cancel: () => signIn.mockRejectedValue(nativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR')),
    fail: () => signIn.mockRejectedValue(nativeError('E_SIGNIN_FAILED_ERROR', 'Refused')),
  };
};

export const appleSheet = Platform.OS === 'ios' ? onIos() : onAndroid();
