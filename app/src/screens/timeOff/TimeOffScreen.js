import { ENDURANCE_SPORTS, addDays, checkedTimeOff } from '@tercet/core';
import { attempt, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { TIME_OFF_ICONS, timeOffDates } from '../../components/training/timeOffLook.js';
import { Button, Group, Row, Screen, Text } from '../../components/ui/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { removeTimeOff, saveTimeOff, selectTimeOff } from '../../store/training/index.js';
import { TimeOffFields } from './TimeOffFields.js';

const MOST_LISTED = 12;

/** Edits the time off with the route's `id`, or starts a new one from the route's other params. */
export function TimeOffScreen({ navigation, route: { params } }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const today = useSelector(selectToday);
  const entered = useSelector(selectTimeOff);
  const [initial] = useState({
    reason: 'illness',
    startDate: today,
    endDate: addDays(today, 2),
    blockedSports: ENDURANCE_SPORTS,
    ...params,
    ...entered.find(record => record.id === params?.id),
  });
  const [draft, setDraft] = useState(initial);
  const markSaved = useDiscardGuard(!isEqual(draft, initial));
  const [problem] = attempt(() => checkedTimeOff(draft));

  async function finish(thunk, message) {
    if (!(await run(thunk, message)).ok) return;
    markSaved();
    navigation.goBack();
  }
  const save = () => finish(saveTimeOff(draft), t('training.timeOff.saved'));
  const remove = () => finish(removeTimeOff(draft), t('training.timeOff.removed'));

  return (
    <Screen
      title={t('training.links.TimeOff.title')}
      footer={<Button label={t('training.timeOff.save')} onPress={save} />}
    >
      <Text tone="second">{t('training.timeOff.intro')}</Text>
      <TimeOffFields
        draft={draft}
        problem={problem?.code}
        onChange={fields => setDraft({ ...draft, ...fields })}
      />
      {draft.id && (
        <Button variant="danger" label={t('training.timeOff.remove')} onPress={remove} />
      )}
      {!draft.id && entered.length > 0 && (
        <Group label={t('training.timeOff.list')}>
          {entered.slice(0, MOST_LISTED).map(record => (
            <Row
              key={record.id}
              icon={TIME_OFF_ICONS[record.reason]}
              title={t(`training.timeOff.reasons.${record.reason}`)}
              detail={timeOffDates(record, { t, format })}
              onPress={() => navigation.push('TimeOff', { id: record.id })}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
