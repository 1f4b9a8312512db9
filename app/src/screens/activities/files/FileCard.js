import { compact, uniq } from 'es-toolkit';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ActivityRow } from '../../../components/activities/ActivityRow.js';
import {
  CircleAlert,
  CircleCheck,
  CircleQuestionMark,
  CopyCheck,
  FolderCheck,
  Trash,
} from '../../../components/ui/icons.js';
import { Group, Ring, Row } from '../../../components/ui/index.js';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { restoreSources, selectActivity } from '../../../store/activities/index.js';
import { useColors } from '../../../theme/index.js';
import { SportQuestion } from './SportQuestion.js';

const looksOf = colors => ({
  added: { icon: CircleCheck, tint: colors.success },
  updated: { icon: CircleCheck, tint: colors.success },
  unpacked: { icon: FolderCheck, tint: colors.success },
  known: { icon: CopyCheck, tint: colors.secondText },
  deleted: { icon: Trash, tint: colors.secondText },
  needsSport: { icon: CircleQuestionMark, tint: colors.accent },
  refused: { icon: CircleAlert, tint: colors.danger },
});

const cluesOf = (leg, format) =>
  compact([
    format.date(leg.localDate, 'dated'),
    format.duration(leg.elapsedS).text,
    leg.distanceM && format.distance(leg.distanceM).text,
  ]).join(' · ');

/** What is said of a zip: how far it has come, or how many of its files are in. */
function countsOf({ fileCount, counts }, t) {
  if (fileCount > 1) return t('activities.files.counts.read', { count: fileCount });
  return ['added', 'updated', 'known']
    .filter(status => counts?.[status])
    .map(status => t(`activities.files.counts.${status}`, { count: counts[status] }))
    .join(' · ');
}

/** One picked file: how its import went, and the activities that it gave. */
export function FileCard({ item, onSport }) {
  const t = useTranslate();
  const format = useFormat();
  const errorText = useErrorText();
  const run = useRun();
  const { file, sourceIds = [] } = item;
  const legs = useSelector(state => sourceIds.map(id => selectActivity(state, id)), shallowEqual);
  const activities = uniq(compact(legs));
  const status = legs.includes(undefined) ? 'deleted' : item.status;
  const isPartlyDeleted = status === 'deleted' && activities.length > 0;
  const isCutShort = activities.some(({ sources }) => sources[0].incomplete);
  const look = looksOf(useColors())[item.error ? 'refused' : status];
  const news = compact([countsOf(item, t), item.error && errorText(item.error)]).join('\n');
  return (
    <View testID="picked-file">
      <Group hint={isCutShort && t('recording.incomplete')}>
        <Row
          {...look}
          leading={!look && <Ring size={34} thickness={4} progress={item.share} />}
          title={file.name}
          titleLines={1}
          detail={news || t(`activities.files.${isPartlyDeleted ? 'partlyDeleted' : status}`)}
        />
        {status === 'deleted' && (
          <Row
            tone="accent"
            title={t('activities.files.restore')}
            chevron={false}
            onPress={() => run(restoreSources(sourceIds))}
          />
        )}
        {status === 'needsSport' && (
          <SportQuestion
            about={cluesOf(item.leg, format)}
            label={t('activities.files.needsSport')}
            onAnswer={sport => onSport([item], sport)}
          />
        )}
        {activities.map(activity => (
          <ActivityRow key={activity.id} activity={activity} dateStyle="dated" />
        ))}
      </Group>
    </View>
  );
}
