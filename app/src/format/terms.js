import { uniq } from 'es-toolkit';
import { nameKey } from './blockTexts.js';
import { textsOf } from './sessionTitle.js';
import { shownBlocks } from './shownBlocks.js';

// A term is found by its English wording, and explained in the athlete's language.
const WORDINGS = {
  brick: /brick/,
  tuneUp: /tune-up/,
  fartlek: /fartlek/,
  threshold: /threshold/,
  ftp: /ftp/,
  css: /css/,
  vo2max: /vo₂/,
  tempo: /tempo/,
  racePace: /race.(pace|effort|rhythm)/,
  timeTrial: /time trial/,
  ladder: /ladder|pyramid/,
  surge: /surge/,
  cadence: /cadence|rpm|step rate/,
  catch: /catch (technique|or)/,
  rotation: /rotation|keep rolling/,
  transition: /transition|brick/,
  fuel: /fuel/,
  trainer: /trainer/,
  towFloat: /tow float/,
  intervals: /interval|repeat|×/,
};
const TARGET_TERMS = {
  pace: 'pace',
  swim: 'pace',
  power: 'power',
  hr: 'heartRate',
  effort: 'effort',
};

/** The terms that a session's page uses, given its `describe` and the English texts. */
export function termsOf(session, describe, english) {
  const { sport } = session;
  const blocks = shownBlocks(session);
  const measures = blocks.flatMap(block =>
    describe(block).targets.map(({ kind }) => TARGET_TERMS[kind]),
  );
  const words = [
    ...['title', 'purpose', 'cues'].map(text => english(`${textsOf(session)}.${text}`)),
    sport,
    ...blocks.flatMap(block => [english(nameKey(block)), describe(block).length]),
  ]
    .join(' ')
    .toLowerCase();
  return [
    ...Object.keys(WORDINGS).filter(term => WORDINGS[term].test(words)),
    ...(sport === 'strength' ? [] : [...uniq(measures), 'zone']),
    'mainSet',
  ];
}
