import NetInfo from '@react-native-community/netinfo';
import { LANGUAGES } from '@tercet/core';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';

/** The first of the athlete's languages that Tercet speaks, with the phone's regional settings. */
export function locale() {
  const preferred = getLocales();
  const { languageTag } =
    preferred.find(({ languageCode }) => LANGUAGES.includes(languageCode)) ?? preferred[0];
  return { languageTag, usesMetric: usesMetricSystem(), uses24HourClock: uses24HourClock() };
}

export const haptics = {
  success: () => trigger('notificationSuccess'),
  select: () => trigger('selection'),
};

export const links = {
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

// Left alone, NetInfo asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // While the state is unknown, a request is the best way to find out.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
