import { ZONE_EFFORTS, ZONES } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { Group, Row, Text } from '../../components/ui/index.js';
import { ZoneBadge } from '../../components/workout/index.js';
import { isPaceKind, targetFigure, zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';

function rangeText(format, kind, low, high) {
  if (low && high) return targetFigure(format, { kind, low, high }).text;
  const figuresAreLower = isPaceKind(kind) ? !high : !low;
  return `${figuresAreLower ? '<' : '>'}\u00a0${zoneFigure(format, kind, low ?? high).text}`;
}

export function ZoneTable({ kind, bounds, custom }) {
  const { t } = useTranslation();
  const format = useFormat();

  function feelOf(zone) {
    const effort = targetFigure(format, { kind: 'effort', ...ZONE_EFFORTS[zone] }).value;
    return `${t(`zones.feels.${zone}`)} · ${effort}/10`;
  }

  return (
    <Group
      label={custom ? t('zones.customZones') : t('zones.yourZones')}
      hint={kind === 'hr' && t('zones.pulseOnBike')}
    >
      {ZONES.map((zone, index) => (
        <Row
          key={zone}
          accessible
          testID={`zone-${zone}`}
          leading={<ZoneBadge zone={zone} />}
          title={t(`zones.names.${zone}`)}
          detail={feelOf(zone)}
        >
          <Text variant="rowTitle">
            {rangeText(format, kind, bounds[index - 1], bounds[index])}
          </Text>
        </Row>
      ))}
    </Group>
  );
}
