import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ServicesContext } from '../hooks/useServices.js';
import { useColors } from '../theme/index.js';
import { Button, EmptyState, Stack } from './ui/index.js';

function Crashed({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Stack grow role="alert" style={{ backgroundColor: useColors().page }}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Stack>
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
