import { ZONES, roundedParts, timeInZones } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Layers } from '../../../../components/ui/icons.js';
import { Card, CardHeader, Meter, Segments, Stack, Text } from '../../../../components/ui/index.js';
import { PairedLines, ZoneBadge } from '../../../../components/workout/index.js';
import { zoneRangeText } from '../../../../format/zoneFigures.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useTranslate } from '../../../../hooks/useTranslate.js';
import { selectZonesAt } from '../../../../store/zones/index.js';
import { useColors } from '../../../../theme/index.js';

function ZoneBars({ kind, bounds, seconds }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const shares = roundedParts(seconds, 0.01, 1);
  const timesS = roundedParts(seconds, 1);
  return ZONES.map((zone, index) => (
    <Stack key={zone} row testID={`time-in-${zone}`}>
      <ZoneBadge zone={zone} />
      <Stack gap={4} grow>
        <PairedLines
          lines={[
            [t(`zones.names.${zone}`), format.clock(timesS[index])],
            [
              zoneRangeText(format, kind, bounds[index - 1], bounds[index]),
              format.percent(shares[index]),
            ],
          ]}
        />
        <Meter share={shares[index]} color={colors.zone[zone]} />
      </Stack>
    </Stack>
  ));
}

/** By the zones that held on the activity's day. */
export function ZonesCard({ activity, recording }) {
  const t = useTranslate();
  const zones = useSelector(state => selectZonesAt(state)(activity.localDate));
  const sets = timeInZones(activity, recording, zones);
  const [chosenKind, setChosenKind] = useState();
  if (!sets.length) return null;

  const set = sets.find(({ kind }) => kind === chosenKind) ?? sets[0];
  const nameOf = ({ kind }) => t(`recording.channels.${kind === 'swim' ? 'pace' : kind}`);
  const options = sets.map(each => ({ value: each.kind, label: nameOf(each) }));
  const title = t('recording.zones');
  return (
    <Card testID="time-in-zones">
      <CardHeader icon={Layers} label={sets.length > 1 ? title : `${title} · ${nameOf(set)}`} />
      {sets.length > 1 && (
        <Segments label={title} options={options} value={set.kind} onChange={setChosenKind} />
      )}
      <ZoneBars {...set} />
      {set.estimated && (
        <Text variant="caption" tone="second">
          {t('recording.estimatedZones')}
        </Text>
      )}
    </Card>
  );
}
