import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Unplug } from '../../components/ui/icons.js';
import { Group, Row } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsStalled } from '../../store/imports/index.js';
import { useColors } from '../../theme/index.js';

/** A connection that broke unnoticed would turn finished sessions into missed ones. */
export function StalledImportRow() {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const colors = useColors();
  if (!useSelector(selectIsStalled)) return null;
  return (
    <Group>
      <Row
        icon={Unplug}
        tint={colors.warning}
        title={t('connections.stalled.title')}
        detail={t('connections.stalled.detail')}
        onPress={() => navigate('Connections')}
      />
    </Group>
  );
}
