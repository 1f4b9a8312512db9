import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.tercet.session';
// iOS keeps keychain items when the app is removed, but not this mark.
const SET_BY_THIS_INSTALL = 'keychain.setByThisInstall';

export const keychain = {
  async get() {
    if (!(await AsyncStorage.getItem(SET_BY_THIS_INSTALL))) await keychain.clear();
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },

  async set(token) {
    await AsyncStorage.setItem(SET_BY_THIS_INSTALL, 'true');
    await setGenericPassword('session', token, {
      service,
      // Background work reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
