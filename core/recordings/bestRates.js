// Trying every window of every duration would be most of an import's work. So windows are first
// compared at five-second marks, and only those that could be the best are tried sample by sample.
import { memoize } from 'es-toolkit';
import { interpolated } from './series.js';

// Sixteen lengths of 25 m must make 400 m, whatever floating point says.
export const EPSILON = 1e-6;
const MARK_S = 5;

/**
 * A running total at each mark, and the `places` of the samples that lie there. No window gains
 * more than `slack` by ending between two marks.
 */
function markedOut({ times, values }) {
  const last = times.length - 1;
  const count = 1 + Math.ceil((times[last] - times[0]) / MARK_S);
  const [totals, places] = [new Array(count), new Array(count)];
  let [lowest, highest, before] = [0, 0, values[0]];
  for (let mark = 0, i = 0, passed = 0; mark < count; mark++) {
    const markS = times[0] + mark * MARK_S;
    while (i < last && times[i + 1] <= markS) i++;
    const total = i < last ? interpolated(markS, i, times, values) : values[last];
    const rate = (total - before) / MARK_S;
    for (; passed <= i; passed++) {
      const stray = values[passed] - total + rate * (markS - times[passed]);
      if (stray < lowest) lowest = stray;
      if (stray > highest) highest = stray;
    }
    totals[mark] = before = total;
    places[mark] = i;
  }
  return { totals, places, slack: highest - lowest + EPSILON };
}

/** Of the windows that end on a sample since the mark before. Their start is interpolated. */
function mostUpTo(mark, width, { times, values }, places) {
  const spanS = width * MARK_S - EPSILON;
  let most = 0;
  let start = mark > width ? places[mark - width - 1] : 0;
  for (let end = places[mark - 1] + 1; end <= places[mark]; end++) {
    const fromS = times[end] - spanS;
    if (fromS < times[0]) continue;
    while (times[start + 1] <= fromS) start++;
    const growth = values[end] - interpolated(fromS, start, times, values);
    if (growth > most) most = growth;
  }
  return most;
}

function bestMark(width, totals) {
  let [best, most] = [width, 0];
  for (let mark = width; mark < totals.length; mark++) {
    const growth = totals[mark] - totals[mark - width];
    if (growth <= most) continue;
    most = growth;
    best = mark;
  }
  return best;
}

function mostGrowth(width, series, { totals, places, slack }) {
  const { length } = totals;
  if (width >= length) return 0;
  let most = mostUpTo(bestMark(width, totals), width, series, places);
  const promising = most - slack;
  let wasPromising = false;
  for (let mark = width; mark < length; mark++) {
    const isPromising = totals[mark] - totals[mark - width] > promising;
    if (isPromising || wasPromising) most = Math.max(most, mostUpTo(mark, width, series, places));
    wasPromising = isPromising;
  }
  return most;
}

/**
 * Gives a function: the most that a running total grows in a second, on average over any window of
 * so many seconds, a multiple of five.
 */
export function bestRatesOf(series) {
  if (!series?.times.length) return () => 0;
  const marks = markedOut(series);
  return memoize(windowS => mostGrowth(windowS / MARK_S, series, marks) / windowS);
}
