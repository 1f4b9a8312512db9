import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/ui/index.js';

const KINDS = ['power', 'pace', 'swim', 'hr'];

export function KindChips(choice) {
  const { t } = useTranslation();
  const options = KINDS.map(kind => ({ value: kind, label: t(`zones.kinds.${kind}`) }));
  return <Chips fill label={t('zones.kind')} options={options} {...choice} />;
}
