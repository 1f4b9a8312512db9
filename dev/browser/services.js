import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { foreground } from '../../app/src/native/foreground.js';
import { AppleButton } from '../../app/src/screens/welcome/ProviderButtons.js';
import { database } from './database.js';
import { DatePicker } from './DatePicker.js';
import { captureView, pickers, sharing } from './files.js';

export const speaker = {
  speak(text, lang) {
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang }));
  },
  // Chromium reports an error for a page that vibrates before it was touched.
  vibrate: () => navigator.userActivation.hasBeenActive && navigator.vibrate?.(300),
};

function keepScreenOn() {
  // A browser refuses while its tab is hidden.
  const request = navigator.wakeLock.request().catch(() => null);
  return () => {
    request.then(lock => lock?.release());
  };
}

/** What a browser can do in place of a phone's own libraries. */
export const browserServices = {
  platform: 'ios',
  database,
  storage: createAsyncStorage('tercet'),
  keychain: {
    get: async () => localStorage.getItem('token'),
    set: async token => localStorage.setItem('token', token),
    clear: async () => localStorage.removeItem('token'),
  },
  locale: () => ({
    languageTag: navigator.language,
    usesMetric: navigator.language !== 'en-US',
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  }),
  haptics: { success: () => navigator.vibrate?.(30), select: () => navigator.vibrate?.(10) },
  crashReports: { record: error => console.error(error) },
  links: {
    open: async url => window.open(url, '_blank', 'noopener'),
    openSettings: async () => console.info('A phone opens its system settings here.'),
  },
  foreground,
  keepScreenOn,
  sharing,
  captureView,
  pickers,
  AppleButton,
  DatePicker,
  SheetTextInput: TextInput,
};
