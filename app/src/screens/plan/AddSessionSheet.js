import {
  DURATION_STEP_S,
  ENDURANCE_SPORTS,
  MINUTE_S,
  MIN_SESSION_S,
  addDays,
  datesBetween,
  sportsOfPlan,
} from '@tercet/core';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { PlacingPreview } from '../../components/training/PlacingPreview.js';
import { BookOpen } from '../../components/ui/icons.js';
import { Chips, Group, Notice, Row, Sheet, Stepper } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { addedSession, selectIsRestDay, selectLibrary } from '../../store/training/index.js';
import { WorkoutLibrary } from './WorkoutLibrary.js';

const SPORTS = [...ENDURANCE_SPORTS, 'strength'];

export function AddSessionSheet({ plan, monday, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const store = useStore();
  const today = useSelector(selectToday);
  const days = datesBetween(monday, addDays(monday, 6)).map(value => ({
    value,
    label: format.date(value, 'weekdayShort'),
    name: format.date(value, 'long'),
    disabled: value < today || value < plan.startDate || value > plan.raceDate,
  }));
  const [key] = useState(uuid);
  const [date, setDate] = useState(() => {
    const open = days.filter(day => !day.disabled);
    return (open.find(({ value }) => !selectIsRestDay(store.getState(), plan, value)) ?? open[0])
      .value;
  });
  const [sport, setSport] = useState(sportsOfPlan(plan).at(-1));
  const [wantedS, setWantedS] = useState(30 * MINUTE_S);
  const [chosen, setChosen] = useState(null);
  const [isBrowsing, setIsBrowsing] = useState(false);

  const library = selectLibrary(store.getState(), plan.id, date, sport);
  const workout = library.workouts.includes(chosen) ? chosen : library.plain;
  const durationS = Math.min(wantedS, library.capS);
  const fields = library.build(workout, durationS);

  function choose(picked) {
    setChosen(picked);
    setWantedS(Math.max(durationS, picked.minS));
    setIsBrowsing(false);
  }

  return (
    <Sheet
      label={format.week(monday)}
      title={t(isBrowsing ? 'addSession.library' : 'addSession.title')}
      onClose={onClose}
    >
      {isBrowsing ? (
        <WorkoutLibrary workouts={library.workouts} onChoose={choose} />
      ) : (
        <>
          <Chips fill label={t('addSession.day')} options={days} value={date} onChange={setDate} />
          <Chips
            fill
            label={t('activities.form.sport')}
            options={SPORTS.map(value => ({ value, label: t(`sports.${value}`) }))}
            value={sport}
            onChange={setSport}
          />
          <Group>
            <Row
              icon={BookOpen}
              title={sessionTitle(workout, t)}
              detail={t('addSession.choose')}
              onPress={() => setIsBrowsing(true)}
            />
          </Group>
          {!fields && <Notice tone="warning" message={t('addSession.tooShort')} />}
          <PlacingPreview
            placing={fields && addedSession({ planId: plan.id, date, key }, fields)}
            label={t('addSession.confirm')}
            toast={t('addSession.done', { date: format.date(date, 'long') })}
            onSaved={onClose}
          >
            <Stepper
              label={t('addSession.length')}
              figure={format.duration(durationS)}
              value={durationS}
              min={MIN_SESSION_S}
              max={library.capS}
              step={DURATION_STEP_S}
              onChange={setWantedS}
            />
          </PlacingPreview>
        </>
      )}
    </Sheet>
  );
}
