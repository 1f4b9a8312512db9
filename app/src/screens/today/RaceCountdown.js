import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Flag } from '../../components/ui/icons.js';
import { Group, Row } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectPhases } from '../../store/training/index.js';

function NoRaceYet() {
  const t = useTranslate();
  const newPlan = useNewPlan();
  return (
    <Group>
      <Row
        icon={Flag}
        testID="no-race-yet"
        title={t('noRace.title')}
        detail={t('noRace.choose')}
        onPress={newPlan}
      />
    </Group>
  );
}

export function RaceCountdown({ plan, today }) {
  const t = useTranslate();
  const format = useFormat();
  const navigation = useNavigation();
  const phase = useSelector(selectPhases).find(({ endDate }) => today <= endDate);
  if (plan.noRace) return <NoRaceYet />;
  return (
    <Group>
      <Row
        icon={Flag}
        testID="race-countdown"
        title={t('today.daysToRace', { count: daysBetween(today, plan.raceDate) })}
        detail={[format.raceName(plan), phase && t(`phases.${phase.name}`)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('Race')}
      />
    </Group>
  );
}
