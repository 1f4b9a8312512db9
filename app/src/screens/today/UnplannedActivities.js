import { sortBy } from 'es-toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { ActivityRow } from '../../components/activities/ActivityRow.js';
import { Group, Stack, Text } from '../../components/ui/index.js';
import { selectActivitiesBetween } from '../../store/activities/index.js';
import { selectSessionOfActivity } from '../../store/training/index.js';

const selectUnplannedOn = (state, date) =>
  selectActivitiesBetween(state, date, date).filter(each => !selectSessionOfActivity(state, each));

/** What was recorded on a day besides its sessions: a commute, or the race itself. */
export function UnplannedActivities({ date, title }) {
  const activities = useSelector(state => selectUnplannedOn(state, date), shallowEqual);
  if (activities.length === 0) return null;
  return (
    <Stack gap={8} testID="unplanned">
      <Text variant="section">{title}</Text>
      <Group>
        {sortBy(activities, [each => each.startAt]).map(activity => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </Group>
    </Stack>
  );
}
