import { ZONES } from '@tercet/core';
import { isEqual, sumBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { profileBars, spellsOf } from '../../format/profileBars.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';

export const WorkoutProfile = memo(function WorkoutProfile({ blocks, height = 64 }) {
  const { t } = useTranslation();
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
        {bars.map(({ zone, ...bar }, index) => (
          <Rect key={index} {...bar} rx={Math.min(4, bar.width / 2)} fill={colors.zone[zone]} />
        ))}
      </Svg>
    </View>
  );
}, isEqual);
