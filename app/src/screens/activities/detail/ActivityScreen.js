import { startClockOf } from '@tercet/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { activityTitle } from '../../../components/activities/activityTitle.js';
import { Pencil, Trash } from '../../../components/ui/icons.js';
import {
  Button,
  EmptyState,
  FurtherDown,
  IconButton,
  Screen,
} from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useRecordings } from '../../../hooks/useRecordings.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import {
  deleteActivity,
  selectActivity,
  selectMergeDoubt,
} from '../../../store/activities/index.js';
import { MergeQuestion } from '../MergeQuestion.js';
import { BestEfforts } from './BestEfforts.js';
import { CorrectionSheet } from './CorrectionSheet.js';
import { LinkedSession } from './LinkedSession.js';
import { MergeOffer } from './MergeOffer.js';
import { RecordingCards } from './recording/RecordingCards.js';
import { Sources } from './Sources.js';
import { SummaryCard } from './SummaryCard.js';

function Details({ activity, navigation }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const [recording] = useRecordings([activity]) ?? [];
  const clock = startClockOf(activity);
  const doubt = useSelector(state => selectMergeDoubt(state, activity));
  const [isCorrecting, setIsCorrecting] = useState(false);
  const edit = () =>
    activity.isManual
      ? navigation.navigate('ActivityForm', { sourceId: activity.id })
      : setIsCorrecting(true);

  function remove() {
    navigation.goBack();
    run(deleteActivity(activity), t('activities.deleted'));
  }
  return (
    <Screen
      title={activityTitle(activity, t)}
      label={compact([format.date(activity.localDate, 'full'), clock && format.time(clock)]).join(
        ' · ',
      )}
      actions={
        <>
          <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />
          <IconButton icon={Trash} label={t('common.delete')} onPress={remove} />
        </>
      }
    >
      <SummaryCard activity={activity} recording={recording} />
      {doubt && <MergeQuestion doubt={doubt} />}
      <RecordingCards activity={activity} recording={recording}>
        <LinkedSession activity={activity} />
      </RecordingCards>
      {recording !== undefined && (
        <FurtherDown>
          <BestEfforts activity={activity} />
          <Sources activity={activity} />
          <MergeOffer activity={activity} />
        </FurtherDown>
      )}
      {isCorrecting && (
        <CorrectionSheet activity={activity} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
}

export function ActivityScreen({ route, navigation }) {
  const t = useTranslate();
  const isInStack = () => navigation.getState().routes.some(({ key }) => key === route.key);
  // A screen that is sliding away keeps showing the activity that it has just deleted.
  const activity = useSelector(
    state => selectActivity(state, route.params.activityId),
    (shown, next) => shown === next || (!next && !isInStack()),
  );
  if (activity) return <Details activity={activity} navigation={navigation} />;
  return (
    <Screen>
      <EmptyState
        icon={Trash}
        title={t('activities.goneTitle')}
        message={t('activities.goneMessage')}
      >
        <Button label={t('common.back')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
