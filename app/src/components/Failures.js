import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ServicesContext, useServices } from '../hooks/useServices.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { themedStyles } from '../theme/index.js';
import { HardDrive, TriangleAlert } from './ui/icons.js';
import { Button, EmptyState } from './ui/index.js';

export function StartFailure({ onRetry }) {
  // The language that the athlete chose is in the database that wouldn't open.
  const { t } = useTranslation(undefined, { lng: useServices().locale().languageTag });
  return (
    <FailurePage icon={HardDrive} title={t('start.failedTitle')} message={t('start.failedMessage')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </FailurePage>
  );
}

function Crashed({ onRestart }) {
  const t = useTranslate();
  return (
    <FailurePage icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.restart')} onPress={onRestart} />
    </FailurePage>
  );
}

/** Lies outside the navigator, so that starting again leaves the screen that failed. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError = () => ({ hasFailed: true });

  state = { hasFailed: false };

  componentDidCatch(error) {
    this.context.crashReports.record(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ hasFailed: false })} />;
  }
}

/** An EmptyState as a whole page, for where there is no navigator and so no Screen. */
function FailurePage(props) {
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
