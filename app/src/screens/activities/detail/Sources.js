import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { ExternalLink, Split } from '../../../components/ui/icons.js';
import { Button, Group, Row } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useRun } from '../../../hooks/useRun.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { unmergeActivity } from '../../../store/activities/index.js';
import { useColors } from '../../../theme/index.js';
import { providerLook } from './providerLook.js';

const stravaPage = ({ externalId }) =>
  `https://www.strava.com/activities/${encodeURIComponent(externalId)}`;

function SourceRow({ source: { provider, device, sport, distanceM, durationS } }) {
  const t = useTranslate();
  const format = useFormat();
  const own = [distanceM && format.distance(distanceM, sport).text, format.clock(durationS)];
  return (
    <Row
      {...providerLook(provider, useColors())}
      title={compact([t(`activities.providers.${provider}`), device]).join(' · ')}
      detail={compact(own).join(' · ')}
    />
  );
}

/** What each source said of the activity, and the way to part them. */
export function Sources({ activity }) {
  const t = useTranslate();
  const { goBack } = useNavigation();
  const { links } = useServices();
  const colors = useColors();
  const run = useRun();
  const { sources } = activity;
  const strava = sources.find(source => source.provider === 'strava');

  async function unmerge() {
    const { ok } = await run(
      unmergeActivity(activity),
      t('activities.unmerged', { number: sources.length }),
    );
    if (ok) goBack();
  }
  return (
    <>
      <Group
        label={t('activities.sources', { count: sources.length })}
        hint={strava && t('activities.poweredByStrava')}
      >
        {sources.map(source => (
          <SourceRow key={source.id} source={source} />
        ))}
        {strava && (
          <Row
            role="link"
            icon={ExternalLink}
            tint={colors.strava}
            title={t('activities.viewOnStrava')}
            onPress={() => run(() => links.open(stravaPage(strava)))}
          />
        )}
      </Group>
      {sources.length > 1 && (
        <Button
          variant="secondary"
          icon={Split}
          label={t('activities.unmerge')}
          onPress={unmerge}
        />
      )}
    </>
  );
}
