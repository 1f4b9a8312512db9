import { isTriathlon, sportsOfPlan } from '../model/vocabulary.js';

// Each item, and the sport or kind of race that it is for.
const STAGES = {
  week: {
    course: 'any',
    travel: 'any',
    bikeCheck: 'bike',
    swimKit: 'swim',
    shoes: 'run',
    sleep: 'any',
  },
  eve: { register: 'any', carbs: 'any', pack: 'any', charge: 'any', transitionWalk: 'triathlon' },
  morning: { breakfast: 'any', tyres: 'bike', transitionSetUp: 'triathlon', warmUp: 'any' },
};

/** What to see to in race week, the day before and on the morning, as keys of texts. */
export function raceChecklist(race) {
  const applying = ['any', ...sportsOfPlan(race), isTriathlon(race.type) && 'triathlon'];
  return Object.entries(STAGES).map(([stage, items]) => ({
    stage,
    items: Object.keys(items).filter(item => applying.includes(items[item])),
  }));
}
