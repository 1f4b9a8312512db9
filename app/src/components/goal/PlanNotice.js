import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/index.js';

export function PlanNotice({ notice, children }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t(`notices.${notice.code}`, notice.values)}>
      {children}
    </Notice>
  );
}
