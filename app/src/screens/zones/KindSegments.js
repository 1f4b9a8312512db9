import { Segments } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

const KINDS = ['power', 'pace', 'swim', 'hr'];

export function KindSegments(choice) {
  const t = useTranslate();
  const options = KINDS.map(kind => ({ value: kind, label: t(`zones.kinds.${kind}`) }));
  return <Segments label={t('zones.kind')} options={options} {...choice} />;
}
