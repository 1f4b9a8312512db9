import { ACTIVITY_SPORTS } from '@tercet/core';
import { StyleSheet } from 'react-native';
import { Page, Stack } from '../../../components/ui/index.js';
import { ActivityList } from './ActivityList.js';

/** The list for `sport`, or for all with null. The other filters' lists are drawn ahead. */
export function FilteredLists({ sport }) {
  return (
    <Stack grow gap={0}>
      {[null, ...ACTIVITY_SPORTS].map(each => (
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
