import { uniq } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { MonitorPlay, Watch } from '../../components/ui/icons.js';
import { Group, Row, Sheet } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { shareFitWorkout, shareZwiftWorkout } from '../../store/exports/index.js';
import { selectLevelPlan, selectThresholds } from '../../store/zones/index.js';

export function ExportSheet({ session, ...sheet }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { ftpW } = useSelector(state => selectThresholds(state, session.planId));
  const { equipment } = useSelector(state => selectLevelPlan(state, session.planId));
  const sports = uniq(session.blocks.map(block => block.sport ?? session.sport));

  return (
    <Sheet {...sheet}>
      <Group>
        {sports.map(sport => (
          <Row
            key={sport}
            icon={Watch}
            title={
              sports.length > 1
                ? t('exports.fitLeg', { sport: t(`sports.${sport}`) })
                : t('exports.fit')
            }
            detail={t('exports.fitDetail')}
            onPress={() => run(shareFitWorkout(session, sport))}
          />
        ))}
        {sports.includes('bike') && equipment?.powerMeter !== false && (
          <Row
            icon={MonitorPlay}
            title={t('exports.zwift')}
            detail={t('exports.zwiftDetail', { ftp: format.power(ftpW).text })}
            onPress={() => run(shareZwiftWorkout(session))}
          />
        )}
      </Group>
    </Sheet>
  );
}
