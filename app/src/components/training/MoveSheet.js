import { addDays, datesBetween, mondayOf } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectMoveJudge, selectPlan, selectSessionsOn } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { MapPin } from '../ui/icons.js';
import { Group, Row, Sheet } from '../ui/index.js';
import { WeekPager } from './WeekPager.js';
import { useMove } from './useMove.js';
import { verdictLook } from './verdictLook.js';

function DayChoice({ session, date, onChoose }) {
  const t = useTranslate();
  const colors = useColors();
  const title = useFormat().date(date, 'long');
  const verdict = useSelector(state => selectMoveJudge(state, session))(date);
  const others = useSelector(state => selectSessionsOn(state, date));
  if (date === session.date)
    return <Row icon={MapPin} title={title} detail={t('training.move.here')} />;

  const { tone, icon, label } = verdictLook(verdict, t);
  const planned = others
    .filter(each => each.status !== 'skipped')
    .map(each => sessionTitle(each, t));
  const remarks = tone === 'success' ? planned : [label, ...planned];
  return (
    <Row
      testID={`move-to-${date}`}
      icon={icon}
      tint={colors[`${tone}Text`]}
      title={title}
      tone={verdict.refusal ? 'second' : 'main'}
      detail={remarks.join(' · ') || t('training.move.free')}
      chevron={false}
      onPress={() => onChoose(date)}
    />
  );
}

export function MoveSheet({ session, onClose }) {
  const t = useTranslate();
  const move = useMove();
  const today = useSelector(selectToday);
  const { raceDate } = useSelector(state => selectPlan(state, session.planId));
  const nextChoice = session.date === today ? addDays(today, 1) : today;
  const [chosen, setChosen] = useState(session.date > today ? session.date : nextChoice);
  const monday = mondayOf(chosen > today ? chosen : today);

  async function choose(date) {
    if (await move(session, date)) onClose();
  }

  return (
    <Sheet label={t('training.move.title')} title={sessionTitle(session, t)} onClose={onClose}>
      <WeekPager
        monday={monday}
        first={mondayOf(today)}
        last={mondayOf(raceDate)}
        detail={monday === mondayOf(today) && t('training.week.current')}
        onChange={setChosen}
      />
      <Group>
        {datesBetween(monday, addDays(monday, 6))
          .filter(date => today <= date && date <= raceDate)
          .map(date => (
            <DayChoice key={date} session={session} date={date} onChoose={choose} />
          ))}
      </Group>
    </Sheet>
  );
}
