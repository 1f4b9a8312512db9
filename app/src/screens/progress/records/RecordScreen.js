import { useSelector } from 'react-redux';
import { Trophy } from '../../../components/ui/icons.js';
import { EmptyState, Group, HeroCard, Row, Screen } from '../../../components/ui/index.js';
import { recordFigure } from '../../../format/recordFigure.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectPersonalRecords } from '../../../store/activities/index.js';
import { useColors } from '../../../theme/index.js';
import { gainText } from './gainText.js';
import { RecordChart } from './RecordChart.js';

export function RecordScreen({ navigation, route }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { metric } = route.params;
  const record = useSelector(selectPersonalRecords).find(each => each.metric === metric);
  const open = ({ activityId }) => navigation.navigate('Activity', { activityId });

  const rows = record?.history.map((best, index, history) => (
    <Row
      key={best.activityId}
      title={recordFigure({ metric, ...best }, format).text}
      detail={format.date(best.localDate, 'dated')}
      value={
        index
          ? gainText(format, metric, best.value, history[index - 1].value)
          : t('progress.records.first')
      }
      onPress={() => open(best)}
    />
  ));

  return (
    <Screen label={t('progress.records.one')} title={t(`records.${metric}`)}>
      {record ? (
        <>
          <HeroCard tint={colors.sport[record.sport]}>
            <RecordChart record={record} onOpen={open} />
          </HeroCard>
          <Group label={t('progress.records.history')}>{rows.reverse()}</Group>
        </>
      ) : (
        <EmptyState
          icon={Trophy}
          title={t('progress.records.unset')}
          message={t('progress.records.none')}
        />
      )}
    </Screen>
  );
}
