import { Button, Notice } from '../ui/index.js';
import { useConnect } from '../../hooks/useConnect.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';

const REMEDIES = {
  stravaExpired: 'reconnect',
  stravaScope: 'reconnect',
  stravaPublicOnly: 'reconnect',
  healthUnasked: 'reconnect',
  healthDenied: 'settings',
  healthHidden: 'settings',
  healthEmpty: 'settings',
  healthOutdated: 'install',
};

/** What went wrong and, where the athlete can put it right, the button that does. `texts` may reword it. */
export function ProblemNotice({
  provider: { id, name, status, resumeAt },
  problem,
  title,
  texts = 'refusals',
  onReconnect,
}) {
  const t = useTranslate();
  const { health, platform } = useServices();
  const format = useFormat();
  const run = useRun();
  const connect = useConnect();
  const reconnect = onReconnect ?? (() => connect(id));
  const remedy = REMEDIES[problem];
  const message = t([`${texts}.${problem}`, `refusals.${problem}`], {
    name,
    moment: resumeAt && format.moment(resumeAt),
    directions: t(`connections.health.directions.${platform}`),
  });
  return (
    <>
      <Notice
        tone={status === 'connected' ? 'accent' : 'warning'}
        title={title}
        message={message}
      />
      {remedy && (
        <Button
          small
          variant={remedy === 'reconnect' ? 'primary' : 'secondary'}
          label={t(`connections.remedies.${remedy}`)}
          onPress={() => (remedy === 'reconnect' ? reconnect() : run(() => health.openSettings()))}
        />
      )}
    </>
  );
}
