// What the sample athlete did on their own, before they had a plan.
import { addDays, weekdayOf } from '@tercet/core';
import { range } from 'es-toolkit';

const USUAL_PER_DAY = 6 / 7;

const steady = (minutes, zone = 'Z2') => ({ durationS: minutes * 60, zone });
const repeats = (repeat, block, restS) => ({ ...block, repeat, recovery: { durationS: restS } });
const lengths = (distanceM, zone) => ({ distanceM, zone });

const OUTINGS = {
  easyRun: ['run', ['River loop', 'Vineyard trail', 'Park laps'], [steady(45)]],
  fastRun: [
    'run',
    ['On the track', 'Tempo by the canal'],
    [steady(15), repeats(4, steady(5, 'Z4'), 120), steady(10, 'Z1')],
  ],
  longRun: ['run', ['Forest long run', 'Sunday miles'], [steady(75)]],
  shortRide: [
    'bike',
    ['Back roads', 'Valley loop'],
    [steady(20), repeats(3, steady(10, 'Z3'), 240), steady(10, 'Z1')],
  ],
  longRide: [
    'bike',
    ['Club ride', 'Coffee ride', 'Round the lake'],
    [steady(80), steady(20, 'Z3'), steady(45)],
  ],
  swim: [
    'swim',
    ['Masters swim', 'Lido lengths'],
    [lengths(400, 'Z1'), repeats(7, lengths(200, 'Z3'), 20), lengths(200, 'Z1')],
  ],
  gym: ['strength', ['Gym'], [steady(40, 'Z1')]],
  hike: ['other', ['Ridge walk'], [steady(150, 'Z1')]],
  race5k: ['run', ['Saturday 5K'], [lengths(5030, 'Z5')]],
  race10k: ['run', ['City 10K'], [lengths(10060, 'Z4')]],
};

// By weekday from Sunday: the day's first outing, then any more that a fuller log holds.
const WEEK = [
  ['longRun', 'swim', 'shortRide'],
  ['gym', 'shortRide', 'swim'],
  ['fastRun', 'swim', 'shortRide'],
  ['shortRide', 'easyRun', 'gym'],
  ['easyRun', 'shortRide', 'swim'],
  ['swim', 'shortRide', 'easyRun'],
  ['longRide', 'easyRun', 'swim'],
];

function scaled(block, factor) {
  if (block.repeat) return { ...block, repeat: Math.ceil(block.repeat * factor) };
  return block.durationS ? { ...block, durationS: block.durationS * factor } : block;
}

export const nameOf = (kind, random) => random.oneOf(OUTINGS[kind][1]);

export function outing(kind, random, factor = 1) {
  const [sport, , blocks] = OUTINGS[kind];
  const length = random.around(factor, 0.2);
  return { sport, name: nameOf(kind, random), blocks: blocks.map(block => scaled(block, length)) };
}

/** Exactly `count` outings over `days` days. The more there are, the shorter each is. */
export function routine({ from, days, count }, random) {
  const factor = Math.min(1, (USUAL_PER_DAY * days) / count) ** 0.6;
  const doneBy = day => Math.round((day * count) / days);
  return range(days).flatMap(day => {
    const date = addDays(from, day);
    const weekday = weekdayOf(date);
    const season = 0.9 + 0.2 * Math.cos((2 * Math.PI * (days - day)) / 365);
    const isSpecial = weekday === 6 && random.chance(0.2);
    return range(doneBy(day + 1) - doneBy(day)).map(order => {
      const usual = WEEK[weekday][order % WEEK[weekday].length];
      const kind = isSpecial && !order ? random.oneOf(['race5k', 'race10k', 'hike']) : usual;
      return { date, order, ...outing(kind, random, factor * season) };
    });
  });
}
