import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import { Platform } from 'react-native';
import config from '../../config.json';
import { AppleButton } from './AppleButton';
import { appleWatch } from './appleWatch.js';
import { createBilling } from './billing/index.js';
import { clock } from './clock.js';
import { startCrashReports } from './crashReports.js';
import { createCues } from './cues';
import { database } from './database.js';
import { DatePicker } from './DatePicker';
import { haptics, links, locale, network } from './device.js';
import { foreground } from './foreground.js';
import { health } from './health';
import { keychain } from './keychain.js';
import { createNotifier } from './notifier.js';
import { createPickers } from './pickers.js';
import { captureView, sharing } from './sharing.js';
import { signIn } from './signIn.js';
import { stravaAuth } from './stravaAuth.js';
import { createWidget } from './widget';

function keepScreenOn() {
  activateKeepAwake();
  return deactivateKeepAwake;
}

/** Everything that touches the phone or the outside. Call it once, as the app starts. */
export const createServices = () => ({
  crashReports: startCrashReports(),
  cues: createCues(),
  notifier: createNotifier(),
  pickers: createPickers(),
  widget: createWidget(),
  platform: Platform.OS,
  addresses: config.addresses,
  http: axios,
  storage: AsyncStorage,
  SheetTextInput: BottomSheetTextInput,
  AppleButton,
  DatePicker,
  appleWatch,
  captureView,
  clock,
  createBilling,
  database,
  foreground,
  haptics,
  health,
  keepScreenOn,
  keychain,
  links,
  locale,
  network,
  sharing,
  signIn,
  stravaAuth,
});
