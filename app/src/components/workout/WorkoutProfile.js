import { ZONES } from '@tercet/core';
import { groupBy, isEqual, sumBy } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { profileBars, spellsOf } from '../../format/profileBars.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';

function outlineOf({ x, y, width, height }) {
  const r = Math.min(4, width / 2, height / 2);
  const turn = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [right, bottom] = [x + width, y + height];
  return `M${x} ${y + r}${turn(1, -1)}H${right - r}${turn(1, 1)}V${bottom - r}${turn(-1, 1)}H${x + r}${turn(-1, -1)}z`;
}

export const WorkoutProfile = memo(function WorkoutProfile({ blocks, height = 64 }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const bars = width ? profileBars(blocks, { width, height }) : [];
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
        {Object.entries(groupBy(bars, bar => bar.zone)).map(([zone, own]) => (
          <Path key={zone} d={own.map(outlineOf).join('')} fill={colors.zone[zone]} />
        ))}
      </Svg>
    </View>
  );
}, isEqual);
