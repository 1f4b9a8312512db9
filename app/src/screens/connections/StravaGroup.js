import { useConfirm } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { disconnect } from '../../store/imports/index.js';
import { ProblemNotice } from '../../components/connections/ProblemNotice.js';
import { ProviderGroup } from './ProviderGroup.js';
import { ImportProgress } from './ImportProgress.js';
import { useProvider } from '../../components/connections/useProvider.js';

export function StravaGroup() {
  const t = useTranslate();
  const confirm = useConfirm();
  const run = useRun();
  const strava = useProvider('strava');
  if (strava.isAbsent) return null;

  async function switchOff(count) {
    const answer = await confirm({
      title: t('connections.disconnect.title'),
      message: count
        ? t('connections.disconnect.question', { count })
        : t('connections.disconnect.plain'),
      choices: count
        ? [
            { label: t('connections.disconnect.keep'), value: 'keep' },
            { label: t('connections.disconnect.remove'), value: 'remove', variant: 'danger' },
          ]
        : [{ label: t('connections.disconnect.confirm'), value: 'keep' }],
    });
    if (answer) await run(disconnect('strava', { remove: answer === 'remove' }));
  }

  return (
    <ProviderGroup
      provider={strava}
      detail={strava.athleteName || t('connections.strava.about')}
      hint={t('connections.strava.hint')}
      onSwitchOff={switchOff}
    >
      <ImportProgress provider={strava} />
      {strava.isPublicOnly && <ProblemNotice provider={strava} problem="stravaPublicOnly" />}
    </ProviderGroup>
  );
}
