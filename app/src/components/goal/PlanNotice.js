import { useTranslate } from '../../hooks/useTranslate.js';
import { Notice } from '../ui/index.js';

export function PlanNotice({ notice, children }) {
  const t = useTranslate();
  const tone = notice.code === 'holdsHours' ? 'accent' : 'warning';
  return (
    <Notice tone={tone} message={t(`notices.${notice.code}`, notice.values)}>
      {children}
    </Notice>
  );
}
