import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useIsTextLarge } from '../../theme/index.js';
import { Row, SportTile, Stack, Text } from '../ui/index.js';
import { activityRoute, activityTitle } from './activityTitle.js';

/** An activity, or a session that was only marked Done. Opens it, unless `onPress` says otherwise. */
export function ActivityRow({ activity, dateStyle, onPress }) {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  const { sport, distanceM, durationS, session } = activity;
  const origins = session
    ? [t('log.markedDone')]
    : uniq(activity.sources.map(each => t(`activities.providers.${each.provider}`)));
  const figures = compact([
    distanceM && format.distance(distanceM, sport).text,
    format.duration(durationS).text,
  ]);
  return (
    <Row
      testID="activity"
      leading={<SportTile sport={sport} size={40} />}
      title={activityTitle(activity, t)}
      detail={`${format.date(activity.localDate, dateStyle)} · ${origins.join(' + ')}`}
      value={isTextLarge ? figures.join(' · ') : null}
      chevron={false}
      onPress={onPress ?? (() => navigate(...activityRoute(activity)))}
    >
      {!isTextLarge && (
        <Stack gap={1} align="flex-end">
          <Text variant="button">{figures[0]}</Text>
          {figures[1] && (
            <Text variant="caption" tone="second">
              {figures[1]}
            </Text>
          )}
        </Stack>
      )}
    </Row>
  );
}
