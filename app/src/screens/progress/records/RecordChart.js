import { MINUTE_S } from '@tercet/core';
import { LineChart } from '../../../components/charts/index.js';
import { Button, Figure } from '../../../components/ui/index.js';
import { recordFigure } from '../../../format/recordFigure.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useColors } from '../../../theme/index.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';

export function RecordChart({ record: { metric, sport, history }, onOpen }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { dayName, dateAxis } = useDateNames();
  const bests = history.map(each => ({ ...each, date: each.localDate }));
  const axis = dateAxis(bests, { withYear: true });
  const [best, scrubber] = useScrubbed(bests, 'activityId');
  const figure = recordFigure({ metric, ...best }, format);
  // Plotted in the unit that is shown, so that the axis falls on round figures.
  const unit =
    { longestRide: format.distanceUnit(sport).metres, best20minPower: 1 }[metric] ?? MINUTE_S;

  return (
    <>
      <Figure size="large" label={dayName(best.date)} {...figure} />
      {bests.length > 1 && (
        <LineChart
          label={t('progress.records.history')}
          describe={() => `${dayName(best.date)}: ${figure.text}`}
          lines={[
            {
              key: metric,
              y: ({ value }) => value / unit,
              color: colors.sport[sport],
              stepped: true,
            },
          ]}
          formatY={tick => recordFigure({ metric, value: tick * unit }, format).value}
          {...axis}
          {...scrubber}
        />
      )}
      <Button label={t('progress.records.open')} onPress={() => onOpen(best)} />
    </>
  );
}
