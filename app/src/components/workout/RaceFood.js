import { raceFoodToPractise } from '@tercet/core';
import { useSelector } from 'react-redux';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectLevelPlan, selectThresholds } from '../../store/zones/index.js';
import { Banana } from '../ui/icons.js';
import { Group, Row } from '../ui/index.js';

export function RaceFood({ session }) {
  const t = useTranslate();
  const plan = useSelector(state => selectLevelPlan(state, session.planId));
  const thresholds = useSelector(state => selectThresholds(state, session.planId));
  const grams = raceFoodToPractise(session, plan, thresholds);
  if (!grams) return null;
  return (
    <Group>
      <Row
        icon={Banana}
        title={t('race.fuel.practise')}
        detail={t('race.fuel.practiseDetail', { grams })}
      />
    </Group>
  );
}
