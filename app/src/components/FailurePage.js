import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/index.js';
import { EmptyState } from './ui/index.js';

/** An EmptyState as a whole page, for where there is no navigator and so no Screen. */
export function FailurePage(props) {
  const styles = useStyles();
  return (
    <SafeAreaView role="alert" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: 8 },
}));
