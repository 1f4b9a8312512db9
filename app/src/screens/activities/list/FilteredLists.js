import { ACTIVITY_SPORTS, ENDURANCE_SPORTS } from '@tercet/core';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Page, Stack } from '../../../components/ui/index.js';
import { ActivityList } from './ActivityList.js';

const DRAWN_AHEAD = [null, ...ENDURANCE_SPORTS];

/** The list for `sport`, or for all with null. The usual filters' lists are drawn ahead. */
export function FilteredLists({ sport }) {
  const ready = useDeferredValue(DRAWN_AHEAD, []);
  return (
    <Stack grow gap={0}>
      {[null, ...ACTIVITY_SPORTS]
        .filter(each => each === sport || ready.includes(each))
        .map(each => (
          <Page key={each} isShown={each === sport} style={styles.page}>
            <ActivityList sport={each} />
          </Page>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', width: '100%', height: '100%' },
});
