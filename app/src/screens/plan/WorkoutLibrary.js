import { groupBy } from 'es-toolkit';
import { Group, Row } from '../../components/ui/index.js';
import { sessionTitle, textsOf } from '../../format/sessionTitle.js';
import { useTranslate } from '../../hooks/useTranslate.js';

const HEADINGS = {
  steady: 'intensities.moderate',
  hard: 'intensities.hard',
  long: 'addSession.long',
};

export function WorkoutLibrary({ workouts, onChoose }) {
  const t = useTranslate();
  const shelves = groupBy(workouts, ({ kind }) => HEADINGS[kind] ?? 'intensities.easy');
  return Object.entries(shelves).map(([heading, shelf]) => (
    <Group key={heading} label={t(heading)}>
      {shelf.map(workout => (
        <Row
          key={workout.title}
          title={sessionTitle(workout, t)}
          detail={t(`${textsOf(workout)}.purpose`)}
          onPress={() => onChoose(workout)}
        />
      ))}
    </Group>
  ));
}
