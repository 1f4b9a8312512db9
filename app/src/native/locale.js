import { LANGUAGES } from '@tercet/core';
import { getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';

/** The first of the athlete's languages that Tercet speaks, with the phone's regional settings. */
export function locale() {
  const preferred = getLocales();
  const { languageTag } =
    preferred.find(({ languageCode }) => LANGUAGES.includes(languageCode)) ?? preferred[0];
  return { languageTag, usesMetric: usesMetricSystem(), uses24HourClock: uses24HourClock() };
}
