import { weakMapMemoize } from '@reduxjs/toolkit';
import { LANGUAGES } from '@tercet/core';
import { createFormat } from '../../format/createFormat.js';
import { poolUnitOf } from '../../format/zoneFigures.js';
import { translatorOf } from '../../i18n/translatorOf.js';
import { selectPoolPlan } from '../zones/thresholds.js';

export const selectToday = state => state.device.today;
export const selectHour = state => state.device.hour;
export const selectIsOnline = state => state.device.online;
export const selectRequestedScreen = state => state.device.requestedScreen;

/** A listener's predicate. */
export const cameOnline = (_action, state, before) =>
  selectIsOnline(state) && !selectIsOnline(before);

export const selectUnits = state =>
  state.records.profile.profile?.units ?? (state.device.locale.usesMetric ? 'metric' : 'imperial');

const phoneLanguage = state => state.device.locale.languageTag.split('-')[0];

export const selectLanguage = state =>
  [state.records.profile.profile?.locale, phoneLanguage(state), 'en'].find(language =>
    LANGUAGES.includes(language),
  );

/** The phone's region shapes dates and numbers as long as the app speaks the phone's language. */
export const selectLanguageTag = state =>
  selectLanguage(state) === phoneLanguage(state)
    ? state.device.locale.languageTag
    : selectLanguage(state);

const selectSwimUnit = state => selectPoolPlan(state) && poolUnitOf(selectPoolPlan(state));

export const selectFormat = (
  state,
  i18n,
  units = selectUnits(state),
  swimUnit = selectSwimUnit(state),
) =>
  createFormat(
    i18n,
    units,
    selectLanguageTag(state),
    state.device.locale.uses24HourClock,
    swimUnit,
  );

const wordingOf = weakMapMemoize((t, format) => ({ t, format }));

/** It lasts from change to change, so that only what changed is put into words again. */
export const selectWording = (state, i18n) =>
  wordingOf(translatorOf(i18n, selectLanguage(state)), selectFormat(state, i18n));
