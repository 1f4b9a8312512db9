import { useSelector } from 'react-redux';
import { Ring } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectDetailProgress } from '../../store/imports/index.js';
import { Working } from '../../components/connections/Working.js';

function DetailProgress({ id, resumeAt, tint }) {
  const t = useTranslate();
  const format = useFormat();
  const { done, total } = useSelector(state => selectDetailProgress(state, id));
  if (done === total) return null;
  return (
    <Working
      title={t('connections.details.title', { done, total })}
      detail={
        resumeAt
          ? t('connections.details.paused', { moment: format.moment(resumeAt) })
          : t('connections.details.running')
      }
      gauge={<Ring progress={done / total} size={40} thickness={6} color={tint} />}
    />
  );
}

export function ImportProgress({ provider }) {
  const t = useTranslate();
  if (provider.hasHistory) return <DetailProgress {...provider} />;
  return (
    <Working title={t('connections.history.title')} detail={t('connections.history.detail')} />
  );
}
