import { addListener } from '@reduxjs/toolkit';
import { judgeFinish, readTimer } from '@tercet/core';
import { sessionTitle } from '../../format/sessionTitle.js';
import { spokenCue } from '../../format/stepTexts.js';
import { selectLanguageTag, selectUnits } from '../device/selectors.js';
import { selectSession } from '../training/index.js';
import { selectBlockDescriber } from '../zones/index.js';
import { selectCueSettings, selectLive, selectLiveSteps } from './selectors.js';
import { discardSession } from './thunks.js';

const readingOf = (state, clock) =>
  selectLive(state) &&
  readTimer(selectLive(state).timer, clock.now().getTime(), selectLiveSteps(state));

const JUST_BEGUN_MS = 5000;

/** A step that is begun again by hand is a new cue. */
const cueOf = (state, reading) => reading && `${reading.index}/${selectLive(state).timer.stepAtMs}`;

function announce(state, reading, { cues, i18n }) {
  const { voice, vibration } = selectCueSettings(state);
  const { session } = selectLive(state);
  const describe = selectBlockDescriber(state, session, i18n);
  const wording = { session, describe, t: i18n.t, units: selectUnits(state) };
  if (vibration) cues.vibrate();
  return (
    voice &&
    cues.speak(spokenCue(selectLiveSteps(state), reading, wording), selectLanguageTag(state))
  );
}

/** Announces each step of the session under way, whichever screen is open. */
export const watch = () => (dispatch, getState, services) => {
  const { clock, cues, i18n, crashReports } = services;
  const atLaunch = readingOf(getState(), clock);
  let announced = atLaunch?.inStepMs > JUST_BEGUN_MS && cueOf(getState(), atLaunch);
  let alarm;

  function follow() {
    const state = getState();
    const session = selectLive(state)?.session;
    const reading = session?.sport === 'swim' ? null : readingOf(state, clock);
    const isRunning = reading && !reading.isPaused;
    const isCueAhead = isRunning && reading.leftMs !== null;
    const isNewStep = isRunning && cueOf(state, reading) !== announced;
    if (isNewStep || !reading) announced = cueOf(state, reading);
    clearTimeout(alarm);
    if (isCueAhead) alarm = setTimeout(follow, reading.leftMs);
    Promise.all([
      isNewStep && announce(state, reading, services),
      // Both platforms let an app run behind a locked screen only for the sake of its sound.
      isCueAhead && selectCueSettings(state).voice
        ? cues.stayRunning({ title: sessionTitle(session, i18n.t), text: i18n.t('live.underWay') })
        : cues.stopRunning(),
    ]).catch(crashReports.record);
  }

  const stops = [
    clock.subscribe(follow),
    dispatch(
      addListener({
        predicate: (_action, state, before) =>
          selectLive(state) !== selectLive(before) ||
          selectCueSettings(state) !== selectCueSettings(before),
        effect: follow,
      }),
    ),
    () => clearTimeout(alarm),
    () => cues.stopRunning().catch(crashReports.record),
  ];
  follow();
  return () => stops.forEach(stop => stop());
};

/** A forgotten timer has nothing to add once the watch's recording has arrived. */
export const catchUp =
  () =>
  async (dispatch, getState, { clock }) => {
    const state = getState();
    const session = selectLive(state)?.session;
    const isRecorded = session && selectSession(state, session.id)?.activityId;
    if (isRecorded && judgeFinish(readingOf(state, clock), session) === 'forgotten')
      await dispatch(discardSession());
  };
