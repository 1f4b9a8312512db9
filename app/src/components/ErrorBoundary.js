import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { ServicesContext } from '../hooks/useServices.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { FailurePage } from './FailurePage.js';
import { Button } from './ui/index.js';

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
