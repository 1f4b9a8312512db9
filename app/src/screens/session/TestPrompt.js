import { heartZoneSetOf, kindOfZoneSet } from '@tercet/core';
import { Gauge } from '../../components/ui/icons.js';
import { Group, Row } from '../../components/ui/index.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

/** Says when a session's targets rest on an estimate, and leads to the test that replaces it. */
export function TestPrompt({ session, navigation }) {
  const t = useTranslate();
  const { warning } = useColors();
  const describe = useBlockTexts(session);
  const [estimatedSet] = session.blocks.flatMap(block =>
    describe(block)
      .targets.filter(target => target.estimated)
      .map(({ kind }) => (kind === 'hr' ? heartZoneSetOf(block.sport ?? session.sport) : kind)),
  );
  if (session.test || !estimatedSet) return null;
  const isOnlyPulse = kindOfZoneSet(estimatedSet) === 'hr';

  return (
    <Group>
      <Row
        icon={Gauge}
        tint={warning}
        title={isOnlyPulse ? t('zones.estimatedPulse') : t('session.estimatedTitle')}
        detail={t('session.estimatedDetail')}
        onPress={() => navigation.navigate('AddTest', { zoneSet: estimatedSet })}
      />
    </Group>
  );
}
