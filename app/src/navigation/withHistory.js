import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen, Stack } from '../components/ui/index.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { selectHasAllRecords } from '../store/records/selectors.js';
import { GUTTER, RADIUS, themedStyles } from '../theme/index.js';

const NEEDS_NO_HISTORY = [
  'Welcome',
  'Restore',
  'Main',
  'Live',
  'Today',
  'Plan',
  'Session',
  'Profile',
];
const TITLES = { Activities: 'tabs.ActivitiesTab', Progress: 'progress.title' };

function WithHistory({ name, children }) {
  const t = useTranslate();
  const styles = useStyles();
  const isReady = useSelector(
    state => NEEDS_NO_HISTORY.includes(name) || selectHasAllRecords(state),
  );
  if (isReady) return children;
  return (
    <Screen title={TITLES[name] && t(TITLES[name])}>
      <Stack aria-busy gap={GUTTER} testID="outline">
        <View style={styles.card} />
        <View style={styles.card} />
        <View style={styles.card} />
      </Stack>
    </Screen>
  );
}

/** A launch reads the older records after Today shows. Until then, a screen that needs them is an outline. */
export const withHistory = ({ route, children }) => (
  <WithHistory name={route.name}>{children}</WithHistory>
);

const useStyles = themedStyles(colors => ({
  card: { height: 168, borderRadius: RADIUS.card, backgroundColor: colors.inset },
}));
