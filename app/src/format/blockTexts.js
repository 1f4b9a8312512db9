import { blockTargets, MINUTE_S } from '@tercet/core';
import { poolUnitOf, targetFigure } from './zoneFigures.js';

function timeText(durationS, { t, format }) {
  if (durationS % MINUTE_S === 0) return format.duration(durationS).text;
  if (durationS < 2 * MINUTE_S) return t('session.seconds', { seconds: durationS });
  return t('session.minutesAndSeconds', { clock: format.clock(durationS) });
}

// Repeats on foot go by the running track, which is in metres everywhere.
const distanceText = ({ distanceM, recovery }, sport, poolUnit, format) =>
  (sport === 'run' && recovery
    ? format.distance(distanceM, 'swim', 'm')
    : format.distance(distanceM, sport, poolUnit)
  ).text;

export function nameKey({ label, withGroup, allOut, racePace, zone }) {
  if (withGroup) return 'regulars.withGroup';
  if (label) return `blockLabels.${label}`;
  if (allOut) return 'session.allOut';
  if (racePace) return 'session.racePace';
  return zone === 'Z1' ? 'intensities.easy' : `zones.names.${zone}`;
}

/** A block in words and figures, for the screen, the watch and the calendar alike. */
export function describeBlock(block, context, { t, format }) {
  const sport = block.sport ?? context.sport;
  const poolUnit = poolUnitOf(context);
  const once = block.distanceM
    ? distanceText(block, sport, poolUnit, format)
    : timeText(block.durationS, { t, format });
  const recoveryName = t(
    block.recovery?.label ? `blockLabels.${block.recovery.label}` : `session.recoveries.${sport}`,
  );

  const targets = blockTargets(block, context);

  return {
    zone: targets[0].zone,
    name: t(nameKey(block)),
    length: block.repeat > 1 ? `${block.repeat}\u00a0×\u00a0${once}` : once,
    recoveryName,
    recovery:
      block.recovery && `${recoveryName}\u00a0${timeText(block.recovery.durationS, { t, format })}`,
    targets: targets.map(target => {
      const figure = targetFigure(format, target, poolUnit);
      const text =
        target.kind === 'effort' ? t('session.effort', { effort: figure.value }) : figure.text;
      return { ...target, ...figure, text };
    }),
  };
}
