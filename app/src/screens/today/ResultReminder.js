import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Gauge } from '../../components/ui/icons.js';
import { Group, Row } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectSessionsBetween } from '../../store/training/index.js';
import { selectMissingResults } from '../../store/zones/index.js';

const ASKING_DAYS = 7;

export function selectTestWithoutResult(state) {
  const today = selectToday(state);
  return selectSessionsBetween(state, addDays(today, -ASKING_DAYS), addDays(today, -1)).find(
    each => each.test && each.status === 'done' && selectMissingResults(state, each).length > 0,
  );
}

/** For a week, asks again for a result that was left blank. */
export function ResultReminder({ session }) {
  const t = useTranslate();
  const format = useFormat();
  const { navigate } = useNavigation();
  const missing = useSelector(state => selectMissingResults(state, session));
  return (
    <Group>
      <Row
        testID="result-reminder"
        icon={Gauge}
        title={t('zones.resultMissing', { date: format.date(session.date) })}
        detail={missing.map(name => t(`zones.thresholds.${name}`)).join(' · ')}
        onPress={() => navigate('AddTest', { sessionId: session.id })}
      />
    </Group>
  );
}
