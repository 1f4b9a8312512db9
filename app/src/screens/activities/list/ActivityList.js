import { isEqual, takeWhile } from 'es-toolkit';
import { memo, useDeferredValue, useState } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { ActivityRow } from '../../../components/activities/ActivityRow.js';
import { selectLatestMergeDoubt } from '../../../store/activities/index.js';
import { selectLogWeeks } from '../../../store/progress/index.js';
import { GUTTER, RADIUS, themedStyles } from '../../../theme/index.js';
import { MergeQuestion } from '../MergeQuestion.js';
import { NoActivities } from './NoActivities.js';
import { WeekHeading } from './WeekHeading.js';

const PAGE_SIZE = 60;
const LEAST_LINE_HEIGHT = 60;
const LEAST_HEADING_HEIGHT = 48;

/** Each line draws its own part of its week's card, so that the list can drop any of them. */
const Line = memo(function Line({ activity, opens, closes }) {
  const styles = useStyles();
  return (
    <>
      {opens && <WeekHeading activities={opens} />}
      <View style={[styles.line, opens && styles.first, closes && styles.last]}>
        <ActivityRow activity={activity} />
      </View>
    </>
  );
}, isEqual);

const linesOf = week =>
  week.map((activity, index) => ({
    activity,
    opens: index === 0 && week,
    closes: index === week.length - 1,
  }));

function countToFill(height, lines) {
  let filled = 0;
  return takeWhile(lines, ({ opens }) => {
    filled += LEAST_LINE_HEIGHT + (opens ? LEAST_HEADING_HEIGHT : 0);
    return filled <= height;
  }).length;
}

function LatestDoubt() {
  const doubt = useSelector(selectLatestMergeDoubt);
  return doubt ? <MergeQuestion doubt={doubt} /> : null;
}

const renderLine = ({ item }) => <Line {...item} />;
const keyOf = line => line.activity.id;

export function ActivityList({ sport }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // Most lists are never scrolled, and need only a screenful.
  const [scrolledCount, setScrolledCount] = useState(0);
  const count = scrolledCount || Math.ceil(height / LEAST_LINE_HEIGHT);
  const weeks = useDeferredValue(
    useSelector(state => selectLogWeeks(state, sport, count), isEqual),
  );
  const loaded = weeks.flatMap(linesOf);
  const screenful = countToFill(height, loaded);
  const lines = scrolledCount ? loaded : loaded.slice(0, screenful);
  return (
    <FlatList
      testID="activities"
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      initialNumToRender={screenful}
      maxToRenderPerBatch={8}
      windowSize={5}
      onScroll={() => setScrolledCount(scrolledCount || PAGE_SIZE)}
      onEndReached={() => scrolledCount && setScrolledCount(lines.length + PAGE_SIZE)}
      onEndReachedThreshold={4}
      ListHeaderComponent={sport ? null : LatestDoubt}
      ListEmptyComponent={<NoActivities sport={sport} />}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER },
  line: {
    paddingVertical: 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
