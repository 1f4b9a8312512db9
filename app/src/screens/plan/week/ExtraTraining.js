import { useNavigation } from '@react-navigation/native';
import { activityRoute, activityTitle } from '../../../components/activities/activityTitle.js';
import { SportTile, Stack, Text, Touchable } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { RADIUS, themedStyles } from '../../../theme/index.js';

/** Training that is none of this plan's sessions, on the day when it was done. */
export function ExtraTraining({ outing }) {
  const t = useTranslate();
  const format = useFormat();
  const { navigate } = useNavigation();
  return (
    <Touchable
      testID="extra-training"
      onPress={() => navigate(...activityRoute(outing))}
      style={useStyles().extra}
    >
      <SportTile sport={outing.sport} size={28} />
      <Stack gap={1} grow>
        <Text variant="rowTitle">{activityTitle(outing, t)}</Text>
        <Text variant="caption" tone="second">
          {t('log.unplanned', { time: format.duration(outing.durationS).text })}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  extra: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
    backgroundColor: colors.inset,
  },
}));
