import { LANGUAGES } from '@tercet/core';
import { getLocales, usesMetricSystem } from 'react-native-localize';

/** The first of the athlete's languages that Tercet speaks, with its region. */
export function locale() {
  const preferred = getLocales();
  const { languageTag } =
    preferred.find(({ languageCode }) => LANGUAGES.includes(languageCode)) ?? preferred[0];
  return { languageTag, usesMetric: usesMetricSystem() };
}
