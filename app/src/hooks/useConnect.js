import { HealthDisclosure } from '../components/HealthDisclosure.js';
import { useConfirm } from '../components/overlays/Dialogs.js';
import { connect } from '../store/imports/index.js';
import { useRun } from './useRun.js';
import { useServices } from './useServices.js';
import { useTranslate } from './useTranslate.js';

/** Connects a provider. Before the system asks about health data, we say what becomes of it. */
export function useConnect() {
  const t = useTranslate();
  const { platform } = useServices();
  const confirm = useConfirm();
  const run = useRun();

  const disclose = () =>
    confirm({
      title: t('connections.disclosure.title', { name: t(`connections.health.name.${platform}`) }),
      body: <HealthDisclosure />,
      confirmLabel: t('connections.disclosure.confirm'),
    });

  return async provider =>
    provider !== 'health' || (await disclose()) ? run(connect(provider)) : { ok: false };
}
