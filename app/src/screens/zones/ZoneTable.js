import { ZONE_EFFORTS, ZONES } from '@tercet/core';
import { Group } from '../../components/ui/index.js';
import { PairedLines, ZoneBadge } from '../../components/workout/index.js';
import { targetFigure, zoneRangeText } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function ZoneTable({ kind, bounds, custom }) {
  const t = useTranslate();
  const format = useFormat();

  function linesOf(zone, index) {
    const effort = targetFigure(format, { kind: 'effort', ...ZONE_EFFORTS[zone] }).value;
    return [
      [t(`zones.names.${zone}`), zoneRangeText(format, kind, bounds[index - 1], bounds[index])],
      [t(`zones.feels.${zone}`), t('session.effort', { effort })],
    ];
  }

  return (
    <Group
      label={custom ? t('zones.customZones') : t('zones.yourZones')}
      hint={kind === 'hr' && custom && t('zones.customPulse')}
    >
      {ZONES.map((zone, index) => (
        <PairedLines
          key={zone}
          padded
          testID={`zone-${zone}`}
          leading={<ZoneBadge zone={zone} />}
          lines={linesOf(zone, index)}
        />
      ))}
    </Group>
  );
}
