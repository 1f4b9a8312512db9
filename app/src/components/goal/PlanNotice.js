import { useTranslate } from '../../hooks/useTranslate.js';
import { Notice } from '../ui/index.js';

export function PlanNotice({ notice, children }) {
  const t = useTranslate();
  return (
    <Notice tone="warning" message={t(`notices.${notice.code}`, notice.values)}>
      {children}
    </Notice>
  );
}
