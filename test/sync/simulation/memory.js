// What the athlete remembers, and judges the phones by. It knows what was said on which phone, and
// which phones have shown "backed up" or finished a sync since. It knows nothing of how they merge.
import assert from 'node:assert/strict';
import { groupBy, isEqual } from 'es-toolkit';
import { dayOf, sportOf, stemsFrom } from './screens.js';

/** All of a day's misses were asked for together, by a phone in the athlete's hand on that day. */
function hasInventedMiss(sessions, asked) {
  const missed = sessions.filter(
    ({ status, planId }) => status === 'missed' && asked.every(each => each.speaksFor(planId)),
  );
  return !asked.some(({ ids }) => missed.every(({ id }) => ids.includes(id)));
}

export function createMemory() {
  const sayings = [];
  const heardBy = new Map();
  const heard = place => heardBy.get(place) ?? new Set();
  const askedOn = {};

  function checkTopic(said, phone, view) {
    const [{ topic }] = said;
    const known = said.filter(saying => heard(phone).has(saying));
    const shown = topic.read(view);
    if (!known.length) return;

    // Training stays until the athlete, seeing it on a screen, takes it back.
    const isKept = saying =>
      topic.isTraining?.(saying.value) &&
      !said.slice(said.indexOf(saying) + 1).some(later => topic.isTraining(later.inPlaceOf));
    const hasTraining = known.some(isKept);
    if (shown === undefined && !hasTraining) return;

    const stands = saying =>
      hasTraining
        ? topic.isTraining(saying.value)
        : !known.some(later => later.overrules.includes(saying));
    const expected = said.filter(stands).map(saying => saying.value);
    assert(
      expected.some(value => topic.agrees?.(shown, value, view) ?? isEqual(shown, value)),
      `${phone.name} shows ${JSON.stringify(shown)} for ${topic.name}, not one of ${JSON.stringify(expected)}`,
    );
  }

  /** A Done stays on its day, unless the athlete changed it there, or named a recording as that session. */
  function checkDone(saying, phone, { sessions }) {
    const { topic, value } = saying;
    const isChanged = sayings
      .slice(sayings.indexOf(saying) + 1)
      .some(later => later.topic.sport === topic.sport && dayOf(later.inPlaceOf) === value.doneOn);
    const isShown = sessions
      .filter(session => session.status === 'done' && sportOf(session) === topic.sport)
      .some(
        ({ id, date, linkedSourceIds }) =>
          date === value.doneOn || (stemsFrom({ id }, topic) && linkedSourceIds.length > 0),
      );
    assert(isShown || isChanged, `${phone.name} has lost the ${topic.sport} of ${value.doneOn}`);
  }

  /** Two phones may have had one session in two sports, or done on two days. */
  const wasSaid = ({ id, sport, value }) =>
    sayings.some(
      ({ topic, value: said }) =>
        isEqual(said, value) &&
        (value.doneOn ? topic.sport === sport && stemsFrom({ id }, topic) : topic.id === id),
    );

  return {
    /** The athlete changed what a phone showed of a topic, from `inPlaceOf` to `value`. */
    said(phone, topic, value, inPlaceOf) {
      const overrules = [...heard(phone)].filter(saying => saying.topic?.name === topic.name);
      const saying = { topic, value, inPlaceOf, overrules };
      sayings.push(saying);
      heardBy.set(phone, heard(phone).add(saying));
    },

    heard: place => [...heard(place)],
    tell: (place, news) => heardBy.set(place, new Set([...heard(place), ...news])),
    forget: place => heardBy.delete(place),

    /** What the phone in the athlete's hand asked of them on a day. With no plan, it speaks only for those it knows. */
    wasAsked(date, ids, { plan, plans }) {
      const speaksFor = planId => Boolean(plan) || plans.some(({ id }) => id === planId);
      (askedOn[date] ??= []).push({ ids, speaksFor });
    },

    check(phone, view) {
      const byTopic = groupBy(sayings, saying => saying.topic.name);
      for (const said of Object.values(byTopic)) checkTopic(said, phone, view);

      for (const saying of heard(phone)) if (saying.value?.doneOn) checkDone(saying, phone, view);
      for (const mark of view.marks) {
        assert(
          wasSaid(mark),
          `${phone.name} shows ${JSON.stringify(mark.value)} for ${mark.name}, which nobody said`,
        );
      }
      for (const [date, sessions] of Object.entries(groupBy(view.sessions, each => each.date))) {
        // A phone learns how a day went from one that was in the athlete's hand on it.
        const isInvented = heard(phone).has(date) && hasInventedMiss(sessions, askedOn[date]);
        assert(!isInvented, `${phone.name} invents a miss on ${date}`);
      }
    },
  };
}
