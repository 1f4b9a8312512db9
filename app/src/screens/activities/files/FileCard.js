import { ACTIVITY_SPORTS } from '@tercet/core';
import { compact, uniq } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ActivityRow } from '../../../components/activities/ActivityRow.js';
import { Chips, Group, Ring, Row, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { restoreSources, selectActivity } from '../../../store/activities/index.js';
import { GUTTER, useColors } from '../../../theme/index.js';

const looksOf = colors => ({
  added: { icon: CircleCheck, tint: colors.success },
  known: { icon: CopyCheck, tint: colors.secondText },
  deleted: { icon: Trash, tint: colors.secondText },
  needsSport: { icon: CircleQuestionMark, tint: colors.accent },
  refused: { icon: CircleAlert, tint: colors.danger },
});

function SportQuestion({ leg, onAnswer }) {
  const t = useTranslate();
  const format = useFormat();
  const clues = [
    format.date(leg.localDate, 'dated'),
    format.duration(leg.elapsedS).text,
    leg.distanceM && format.distance(leg.distanceM).text,
  ];
  const options = ACTIVITY_SPORTS.map(value => ({ value, label: t(`sports.${value}`) }));
  return (
    <View style={styles.question}>
      <Text>{compact(clues).join(' · ')}</Text>
      <Chips fill label={t('activities.files.needsSport')} options={options} onChange={onAnswer} />
    </View>
  );
}

/** One picked file: how its import went, and the activities that it gave. */
export const FileCard = memo(function FileCard({ item, onSport }) {
  const t = useTranslate();
  const run = useRun();
  const { file, sourceIds = [] } = item;
  const legs = useSelector(state => sourceIds.map(id => selectActivity(state, id)), shallowEqual);
  const activities = uniq(compact(legs));
  const status = legs.includes(undefined) ? 'deleted' : item.status;
  const isPartlyDeleted = status === 'deleted' && activities.length > 0;
  const look = looksOf(useColors())[status];
  return (
    <View testID="picked-file">
      <Group>
        <Row
          {...look}
          leading={!look && <Ring size={34} thickness={4} progress={item.share} />}
          title={file.name}
          titleLines={1}
          detail={
            item.reason ?? t(`activities.files.${isPartlyDeleted ? 'partlyDeleted' : status}`)
          }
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
          <SportQuestion leg={item.leg} onAnswer={sport => onSport(item, sport)} />
        )}
        {activities.map(activity => (
          <ActivityRow key={activity.id} activity={activity} dateStyle="dated" />
        ))}
      </Group>
    </View>
  );
});

const styles = StyleSheet.create({
  question: { gap: 12, padding: GUTTER },
});
