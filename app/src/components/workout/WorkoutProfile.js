import { ZONES } from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat.js';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';

const HEIGHT_SHARES = { Z1: 0.24, Z2: 0.42, Z3: 0.6, Z4: 0.76, Z5: 0.89, Z6: 1 };
const GAP = 2;

const spellsOf = blocks =>
  blocks.flatMap(({ repeat, zone, durationS, recovery }) => {
    const once = [{ zone, durationS }, ...(recovery ? [{ zone: 'Z1', ...recovery }] : [])];
    return Array.from({ length: repeat }, () => once).flat();
  });

// Every bar is at least as wide as a gap, so that a ten-second sprint shows in a long ride.
function barsOf(spells, width) {
  const gap = Math.min(GAP, width / spells.length / 5);
  const pointsPerS =
    (width - gap * (2 * spells.length - 1)) / sumBy(spells, spell => spell.durationS);
  let next = 0;
  return spells.map(({ zone, durationS }) => {
    const bar = { zone, x: next, width: gap + durationS * pointsPerS };
    next += bar.width + gap;
    return bar;
  });
}

/** A workout's shape over time: the harder the zone, the taller and hotter its bar. */
export function WorkoutProfile({ blocks, height = 64 }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const spells = spellsOf(blocks);
  const timeInZones = ZONES.flatMap(zone => {
    const durationS = sumBy(spells, spell => (spell.zone === zone ? spell.durationS : 0));
    return durationS ? `${t(`zones.names.${zone}`)} ${format.clock(durationS)}` : [];
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('session.profile', { zones: timeInZones.join(', ') })}
      onLayout={onLayout}
      style={{ height }}
    >
      <Svg width={width} height={height}>
        {barsOf(spells, width).map(({ zone, ...bar }, index) => (
          <Rect
            key={index}
            {...bar}
            y={height * (1 - HEIGHT_SHARES[zone])}
            height={height * HEIGHT_SHARES[zone]}
            rx={Math.min(4, bar.width / 2)}
            fill={colors.zone[zone]}
          />
        ))}
      </Svg>
    </View>
  );
}
