import { Timer, Trophy } from '../../../components/ui/icons.js';
import { Figure, Group, Row } from '../../../components/ui/index.js';
import { recordFigure } from '../../../format/recordFigure.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePersonalRecords } from '../../../hooks/usePersonalRecords.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useColors } from '../../../theme/index.js';

function EffortRow({ record, value, holdsIt }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const best = recordFigure(record, format).text;
  return (
    <Row
      icon={holdsIt ? Trophy : Timer}
      tint={holdsIt ? colors.warning : colors.secondText}
      title={t(`records.${record.metric}`)}
      detail={holdsIt ? t('activities.personalRecord') : t('activities.yourBest', { best })}
    >
      <Figure size="small" {...recordFigure({ ...record, value }, format)} />
    </Row>
  );
}

export function BestEfforts({ activity }) {
  const t = useTranslate();
  const efforts = usePersonalRecords()
    .map(record => ({
      record,
      value: activity.bests[record.metric],
      holdsIt: record.activityId === activity.id,
    }))
    // Every ride has a length; it is news only when it is the longest.
    .filter(({ record, value, holdsIt }) => value && (holdsIt || record.metric !== 'longestRide'));
  if (!efforts.length) return null;
  return (
    <Group label={t('activities.bestEfforts')}>
      {efforts.map(effort => (
        <EffortRow key={effort.record.metric} {...effort} />
      ))}
    </Group>
  );
}
