import { Hash } from '../../components/ui/icons.js';
import { Row } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function KnownNumbersRow({ onPress }) {
  const t = useTranslate();
  return (
    <Row
      icon={Hash}
      title={t('zones.known.title')}
      detail={t('zones.known.detail')}
      onPress={onPress}
    />
  );
}
