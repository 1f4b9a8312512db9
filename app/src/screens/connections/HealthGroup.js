import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { disconnect } from '../../store/imports/index.js';
import { ProblemNotice } from '../../components/connections/ProblemNotice.js';
import { ImportProgress } from './ImportProgress.js';
import { ProviderGroup } from './ProviderGroup.js';
import { useProvider } from '../../components/connections/useProvider.js';

export function HealthGroup() {
  const t = useTranslate();
  const run = useRun();
  const health = useProvider('health');
  const isEmpty = health.hasHistory && !health.foundAt;
  return (
    <ProviderGroup
      provider={health}
      detail={t('connections.health.about')}
      hint={!health.isOn && t('connections.health.hint')}
      isEmpty={isEmpty}
      onSwitchOff={() => run(disconnect('health'))}
    >
      <ImportProgress provider={health} />
      {isEmpty && (
        <ProblemNotice
          provider={health}
          problem="healthEmpty"
          title={t('connections.health.empty')}
        />
      )}
    </ProviderGroup>
  );
}
