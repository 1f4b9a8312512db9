import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { isOn, selectConnection, selectIsAtWork } from '../../store/imports/index.js';
import { useColors } from '../../theme/index.js';
import { Activity, Heart } from '../ui/icons.js';

/** A provider's connection, with its name and looks on this phone. */
export function useProvider(id) {
  const t = useTranslate();
  const { platform } = useServices();
  const colors = useColors();
  const connection = useSelector(state => selectConnection(state, id));
  const looks = {
    health: { name: t(`connections.health.name.${platform}`), icon: Heart, tint: colors.danger },
    strava: { name: t('connections.strava.name'), icon: Activity, tint: colors.strava },
  };
  return {
    ...connection,
    ...looks[id],
    id,
    isOn: isOn(connection),
    isSyncing: useSelector(state => selectIsAtWork(state, 'recent', id)) && isOn(connection),
  };
}
