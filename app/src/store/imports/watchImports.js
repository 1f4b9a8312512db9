import { addListener } from '@reduxjs/toolkit';
import { importFrom } from './importActivities.js';
import { CONNECTIONS, isOn, selectConnection } from './selectors.js';
import { selectMayAskStrava } from './strava/selectors.js';
import { waitLeftMs } from './waits.js';

// So that a timer that fires early doesn't find the quota still used up.
const SLACK_MS = 5000;

/** Keeps `start(value)` running for as long as the selected value is set and stays the same. */
const whileSet = (select, start) => (dispatch, getState) => {
  let stop;
  function restart() {
    stop?.();
    const value = select(getState());
    stop = value ? start(value) : undefined;
  }
  restart();
  const unsubscribe = dispatch(
    addListener({
      predicate: (_action, state, previous) => select(state) !== select(previous),
      effect: restart,
    }),
  );
  return () => {
    unsubscribe();
    stop?.();
  };
};

/** Imports when the health store changes, when the phone is back online, and when a wait ends. */
export const watchImports =
  () =>
  (dispatch, _getState, { db, clock, health }) => {
    const resumeLater = provider =>
      whileSet(
        state => selectConnection(state, provider).resumeAt,
        resumeAt => {
          const waitMs = waitLeftMs(resumeAt, clock.now()) + SLACK_MS;
          const timer = setTimeout(() => dispatch(importFrom(provider)), waitMs);
          return () => clearTimeout(timer);
        },
      );
    const followHealth = whileSet(
      state => isOn(selectConnection(state, 'health')),
      () => health.subscribe(() => dispatch(importFrom('health'))),
    );
    const backOnline = addListener({
      predicate: (_action, state, previous) =>
        selectMayAskStrava(state) && !selectMayAskStrava(previous),
      effect: () => dispatch(importFrom('strava')),
    });

    const watchers = db ? [...CONNECTIONS.map(resumeLater), followHealth, backOnline] : [];
    const stops = watchers.map(watcher => dispatch(watcher));
    return () => stops.forEach(stop => stop());
  };
