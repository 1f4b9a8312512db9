// What the athlete remembers, and judges the phones by. It knows what was said on which phone, and
// which phones have shown "backed up" or finished a sync since. It knows nothing of how they merge.
import assert from 'node:assert/strict';
import { groupBy, isEqual } from 'es-toolkit';

/** A miss that the athlete was never asked for, on a day with more misses than they left undone. */
function hasInventedMiss(sessions, asked) {
  const judged = sessions.filter(({ planId }) => asked.every(each => each.speaksFor(planId)));
  const { missed = [], done = [] } = groupBy(judged, session => session.status);
  return (
    missed.some(({ id }) => asked.every(({ ids }) => !ids.includes(id))) &&
    asked.every(({ ids }) => missed.length > ids.length - done.length)
  );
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
      expected.some(value => (topic.agrees ?? isEqual)(shown, value)),
      `${phone.name} shows ${JSON.stringify(shown)} for ${topic.name}, not one of ${JSON.stringify(expected)}`,
    );
  }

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

      for (const { name, value } of view.marks) {
        const wasSaid = byTopic[name]?.some(saying => isEqual(saying.value, value));
        assert(
          wasSaid,
          `${phone.name} shows ${JSON.stringify(value)} for ${name}, which nobody said`,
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
