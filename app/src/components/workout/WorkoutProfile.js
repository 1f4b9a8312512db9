import { ZONES } from '@tercet/core';
import { isEqual, sumBy } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { profileBars, spellsOf } from '../../format/profileBars.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';
import { Bars } from '../charts/Bars.js';

export const WorkoutProfile = memo(function WorkoutProfile({ blocks, height = 64 }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const bars = width ? profileBars(blocks, { width, height }) : [];
  const spells = spellsOf(blocks);
  // One even effort has no shape to show.
  if (spells.length === 1) return null;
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
        <Bars bars={bars.map(bar => ({ ...bar, color: colors.zone[bar.zone] }))} radius={4} />
      </Svg>
    </View>
  );
}, isEqual);
