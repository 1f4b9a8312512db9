import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectRace, selectRaceResult } from '../../store/race/index.js';
import { Trophy } from '../ui/icons.js';
import { Group, Row } from '../ui/index.js';

/** Leads to a race's result, from its day on. */
export function ResultRow({ raceId }) {
  const t = useTranslate();
  const format = useFormat();
  const { navigate } = useNavigation();
  const race = useSelector(state => selectRace(state, raceId));
  const result = useSelector(
    state => race?.date <= selectToday(state) && selectRaceResult(state, race),
  );
  if (!result) return null;

  const unconfirmed = result.finishS ? 'recorded' : 'unknown';
  return (
    <Group>
      <Row
        testID="result-row"
        icon={Trophy}
        title={t(`result.row.${result.id ? 'confirmed' : unconfirmed}`, {
          time: format.clock(result.finishS),
        })}
        detail={`${format.raceName(race)} · ${format.date(race.date)}`}
        onPress={() => navigate('RaceResult', { raceId })}
      />
    </Group>
  );
}
