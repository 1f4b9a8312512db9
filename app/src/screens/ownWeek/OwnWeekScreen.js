import { addDays, asOwnWeek, datesBetween, sessionsBetween, sportsOfPlan } from '@tercet/core';
import { differenceBy, isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { WeekEffect } from '../../components/training/WeekEffect.js';
import { Button, Group, Screen, Text } from '../../components/ui/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePreview } from '../../hooks/usePreview.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  changeWeeks,
  isOwnWorkout,
  previewOwnWeeks,
  selectOwnWeek,
  selectPlan,
  selectPlanSessions,
} from '../../store/training/index.js';
import { DayChoice } from './DayChoice.js';
import { NextWeekNote } from './NextWeekNote.js';
import { OtherWeeks } from './OtherWeeks.js';

function OwnWeekForm({ plan, monday, navigation }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const errorText = useErrorText();
  const own = useSelector(state => selectOwnWeek(state, monday));
  const current = useSelector(state => selectPlanSessions(state, plan.id));
  const usual = asOwnWeek(plan);
  const [initial] = useState(own ? pick(own, ['minutes', 'poolDays']) : usual);
  const [days, setDays] = useState(initial);
  const [others, setOthers] = useState([]);
  const isChanged = !isEqual(days, initial) || others.length > 0;
  const markSaved = useDiscardGuard(isChanged);

  const wish = { planId: plan.id, mondays: [monday, ...others], days };
  const [refusal, preview] = usePreview(previewOwnWeeks, isChanged && wish);
  const sessions = preview || current;
  const inWeek = all => sessionsBetween(all, monday, addDays(monday, 6));
  const lost = differenceBy(
    inWeek(current).filter(isOwnWorkout),
    inWeek(sessions).filter(isOwnWorkout),
    ({ id }) => id,
  );

  async function apply() {
    const message = t('ownWeek.applied', { count: wish.mondays.length });
    if (!(await run(changeWeeks(wish), message)).ok) return;
    markSaved();
    navigation.goBack();
  }

  const footer = (
    <>
      {refusal ? (
        <Text role="alert" variant="caption" tone="danger" center>
          {errorText(refusal)}
        </Text>
      ) : (
        <WeekEffect before={inWeek(current)} after={inWeek(sessions)} />
      )}
      <Button label={t('ownWeek.apply')} disabled={!preview} onPress={apply} />
    </>
  );

  return (
    <Screen label={format.week(monday)} title={t('ownWeek.title')} footer={footer}>
      <Text tone="second">{t('ownWeek.intro')}</Text>
      <Group>
        {datesBetween(monday, addDays(monday, 6)).map(date => (
          <DayChoice
            key={date}
            date={date}
            plan={plan}
            days={days}
            asksPool={sportsOfPlan(plan).includes('swim')}
            sessions={sessionsBetween(sessions, date, date)}
            lost={sessionsBetween(lost, date, date)}
            onChange={setDays}
          />
        ))}
      </Group>
      <NextWeekNote mondays={wish.mondays} before={current} after={sessions} />
      <OtherWeeks plan={plan} monday={monday} value={others} onChange={setOthers} />
      {!isEqual(days, usual) && (
        <Button variant="plain" label={t('ownWeek.usual')} onPress={() => setDays(usual)} />
      )}
    </Screen>
  );
}

export function OwnWeekScreen({ navigation, route: { params } }) {
  const plan = useSelector(state => selectPlan(state, params.planId));
  if (plan?.status === 'active')
    return (
      <OwnWeekForm key={params.monday} plan={plan} monday={params.monday} navigation={navigation} />
    );
  return (
    <Screen>
      <NoPlan />
    </Screen>
  );
}
