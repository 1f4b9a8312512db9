// Activities are merged and scored a week at a time, and only when asked for, so that neither a
// tap nor an import recomputes ten years. Whatever came out the same keeps its identity.
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  activityLoad,
  contenders,
  mergeWeek,
  personalRecords,
  sourcesByWeek,
  weekNumberOf,
} from '@tercet/core';
import { isEqual } from 'es-toolkit';

const NONE = [];
const weeks = new Map();
const ranges = new Map();

const sameItems = (a, b) => a?.length === b.length && a.every((item, index) => item === b[index]);

export function indexByWeek(sources) {
  const byWeek = sourcesByWeek(sources);
  return { byWeek, first: Math.min(...byWeek.keys()), last: Math.max(...byWeek.keys()) };
}

function deriveWeek(week, sources, facts, previous) {
  return mergeWeek(week, sources, facts).map(activity => {
    activity.tss = activityLoad(activity, facts.thresholdsAt(activity.localDate));
    return previous?.find(old => old.id === activity.id && isEqual(old, activity)) ?? activity;
  });
}

export function activitiesOfWeek(facts, week) {
  const sources = facts.index.byWeek.get(week);
  if (!sources) return NONE;
  const known = weeks.get(week);
  if (known?.version === facts.version) return known.activities;

  const { details, decisions, thresholdsAt } = facts;
  const inputs = [];
  sources.forEach(each =>
    inputs.push(each, details[each.id], decisions[each.id], thresholdsAt(each.localDate)),
  );
  const activities = sameItems(known?.inputs, inputs)
    ? known.activities
    : deriveWeek(week, sources, facts, known?.activities);
  weeks.set(week, { version: facts.version, inputs, activities });
  return activities;
}

/** The activities from one date to another, newest first. */
export function activitiesBetween(facts, from, to) {
  const known = ranges.get(from + to);
  if (known?.version === facts.version) return known.activities;

  const found = [];
  const first = Math.max(facts.index.first, weekNumberOf(from));
  for (let week = Math.min(facts.index.last, weekNumberOf(to)); week >= first; week--) {
    activitiesOfWeek(facts, week).forEach(activity => {
      if (activity.localDate >= from && activity.localDate <= to) found.push(activity);
    });
  }
  const activities = sameItems(known?.activities, found) ? known.activities : found;
  ranges.set(from + to, { version: facts.version, activities });
  return activities;
}

/** The latest weeks' activities, of one sport or of all: whole weeks, until there are `count`. */
export function latestWeeks(facts, sport, count) {
  const isWanted = each => !sport || each.sport === sport;
  const mayBeWanted = source => isWanted(source) || facts.decisions[source.id]?.sport === sport;
  const found = [];
  let missing = count;
  for (let week = facts.index.last; week >= facts.index.first && missing > 0; week--) {
    if (!facts.index.byWeek.get(week)?.some(mayBeWanted)) continue;
    const activities = activitiesOfWeek(facts, week).filter(isWanted);
    if (activities.length) found.push(activities);
    missing -= activities.length;
  }
  return found;
}

export const personalRecordsIn = weakMapMemoize(facts => {
  const bests = {};
  let records = NONE;
  for (let week = facts.index.first; week <= facts.index.last; week++) {
    const sources = contenders(bests, facts.index.byWeek.get(week) ?? NONE, facts);
    if (sources.length === 0) continue;
    records = personalRecords(mergeWeek(week, sources, facts), records);
    records.forEach(({ metric, value }) => (bests[metric] = value));
  }
  return records;
});
