import { upperFirst } from 'es-toolkit';
import { poolUnitOf, targetFigure, zoneFigure } from './zoneFigures.js';

function figuresOf(session, debrief, { t, format }) {
  const { verdict, value, target, repeats, hits } = debrief;
  if (!target) {
    const [done, planned] = [session.doneS, session.plannedDurationS].map(format.duration);
    return (
      done.text !== planned.text && t('debrief.against', { value: done.text, target: planned.text })
    );
  }
  // Hits and misses average out, so an average is quoted only where none was hit.
  if (repeats?.length > 1 && (hits > 0 || verdict === 'incomplete')) {
    return t('debrief.hits', { hits, total: repeats.length });
  }
  const poolUnit = poolUnitOf(debrief);
  return t('debrief.against', {
    value: zoneFigure(format, target.kind, value, poolUnit).text,
    target: targetFigure(format, target, poolUnit).value,
  });
}

function isOnlyNear({ verdict, value, target, repeats, hits }) {
  if (verdict !== 'onTarget') return false;
  return repeats?.length > 1 ? hits < repeats.length : value < target.low || value > target.high;
}

/** "4:13 /km against 4:55–5:33: much too hard." */
export function debriefSentence(session, debrief, { t, format }) {
  const { verdict, sport, hardS, repeats } = debrief;
  const figures = figuresOf(session, debrief, { t, format });
  const leg = session.sport === 'brick' && sport && t(`sports.${sport}`);
  const inLeg =
    verdict === 'legMissing' || !figures ? leg : t('debrief.inLeg', { sport: leg, figures });
  const words = t(`debrief.verdicts.${isOnlyNear(debrief) ? 'nearTarget' : verdict}`, {
    hard: hardS && format.duration(hardS).text,
    found: repeats?.filter(repeat => repeat.value).length,
  });
  if (!leg && !figures) return `${upperFirst(words)}.`;
  return t('debrief.sentence', { figures: leg ? inLeg : figures, verdict: words });
}
