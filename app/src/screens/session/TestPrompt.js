import { testTypeOfKind } from '@tercet/core';
import Gauge from 'lucide-react-native/icons/gauge';
import { useSelector } from 'react-redux';
import { Group, Row } from '../../components/ui/index.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectZoneSets } from '../../store/zones/index.js';
import { useColors } from '../../theme/index.js';

/** Says when a session's targets rest on an estimate, and leads to the test that replaces it. */
export function TestPrompt({ session, navigation }) {
  const t = useTranslate();
  const { warning } = useColors();
  const describe = useBlockTexts(session);
  const zones = useSelector(state => selectZoneSets(state, session.planId));
  const estimatedKind = session.blocks
    .map(block => describe(block).targets[0].kind)
    .find(kind => zones[kind]?.estimated);
  if (session.test || !estimatedKind) return null;

  return (
    <Group>
      <Row
        icon={Gauge}
        tint={warning}
        title={t('session.estimatedTitle')}
        detail={t('session.estimatedDetail')}
        onPress={() => navigation.navigate('AddTest', { type: testTypeOfKind(estimatedKind) })}
      />
    </Group>
  );
}
