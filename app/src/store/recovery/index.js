// Readings are kept among the phone's local values, which no sync, backup or export carries.
import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  lastDateIn,
  RECOVERY_HISTORY_DAYS,
  RECOVERY_KINDS,
  recoveryLog,
  recoveryOn,
  recoveryTrend,
  Refusal,
  renewedLog,
} from '@tercet/core';
import dayjs from 'dayjs';
import { isEqual, zipObject } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { write, writeFrom } from '../records/write.js';

// A watch may hand over its nights some days late.
const REREAD_DAYS = 7;
const OFF = { isOn: false, problem: null, logs: {} };

export const selectRecoveryAccess = state => state.local.recovery ?? OFF;
const selectLogs = state => selectRecoveryAccess(state).logs;

export const selectRecovery = createSelector([selectLogs, selectToday], recoveryOn);

export const selectRecoveryTrend = createSelector(
  [selectLogs, (_state, kind) => kind, selectToday],
  recoveryTrend,
);

async function renew(kind, log = {}, today, health) {
  const keptFrom = addDays(today, -RECOVERY_HISTORY_DAYS);
  // With no readings yet, or readings from a clock that was ahead, all is read.
  const lastDate = lastDateIn(log);
  const freshFrom =
    lastDate > keptFrom && lastDate <= addDays(today, 1)
      ? addDays(lastDate, -REREAD_DAYS)
      : keptFrom;
  // A date's night begins on the day before.
  const samples = await health.recovery.read(kind, dayjs(addDays(freshFrom, -1)).toISOString());
  return renewedLog(log, recoveryLog(kind, samples), { keptFrom, freshFrom });
}

function problemOf(error) {
  if (!(error instanceof Refusal)) throw error;
  return error.code;
}

export const readRecovery =
  () =>
  async (dispatch, getState, { health }) => {
    const known = selectRecoveryAccess(getState());
    if (!known.isOn) return;
    const today = selectToday(getState());
    const recovery = { ...known, problem: null };
    try {
      const renewals = RECOVERY_KINDS.map(kind => renew(kind, known.logs[kind], today, health));
      recovery.logs = zipObject(RECOVERY_KINDS, await Promise.all(renewals));
    } catch (error) {
      recovery.problem = problemOf(error);
    }
    if (recovery.problem === 'healthBusy' || isEqual(recovery, known)) return;
    // The athlete may have switched off meanwhile.
    await dispatch(
      writeFrom(state => ({
        local: { recovery: selectRecoveryAccess(state).isOn ? recovery : OFF },
      })),
    );
  };

/** A refusal leaves it on, so that access given later in the system's settings is noticed. */
export const switchRecoveryOn =
  () =>
  async (dispatch, getState, { health }) => {
    const problem = await health.recovery.connect().then(() => null, problemOf);
    const isOn = !problem || problem === 'healthDenied';
    await dispatch(write({ local: { recovery: { logs: selectLogs(getState()), isOn, problem } } }));
    await dispatch(readRecovery());
  };

export const switchRecoveryOff = () => write({ local: { recovery: OFF } });
