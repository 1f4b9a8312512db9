import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/ui/index.js';

const KINDS = ['power', 'pace', 'swim', 'hr'];

export function KindSegments(choice) {
  const { t } = useTranslation();
  const options = KINDS.map(kind => ({ value: kind, label: t(`zones.kinds.${kind}`) }));
  return <Segments label={t('zones.kind')} options={options} {...choice} />;
}
