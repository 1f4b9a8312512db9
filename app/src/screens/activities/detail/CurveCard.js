import { MINUTE_S } from '@tercet/core';
import { maxBy, range } from 'es-toolkit';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LineChart } from '../../../components/charts/index.js';
import { Card, CardHeader, Figure, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useColors } from '../../../theme/index.js';
import { useSpeedSeries } from './useSpeedSeries.js';
import { isPaced, velocityAxis } from './velocityAxis.js';

const STANDSTILL_MPS = 0.3;
const TICK_STEPS_S = [1, 2, 5, 10, 15, 20, 30, 60, 120, 240].map(minutes => minutes * MINUTE_S);

function timeTicks(series) {
  const endS = series.at(-1).t;
  const stepS = TICK_STEPS_S.find(step => step >= endS / 4) ?? Math.ceil(endS / 4);
  return range(stepS, endS, stepS).filter(tick => tick >= series[0].t);
}

function Curve({ sport, series, color, name }) {
  const t = useTranslate();
  const format = useFormat();
  const [selected, setSelected] = useState(null);
  const { y, ...axis } = useMemo(
    () => velocityAxis(sport, series, format),
    [sport, series, format],
  );
  const fastest = maxBy(series, point => point.v);
  const chosen = series[selected];
  const stopped = t('activities.curve.stopped');
  const when = point => t('activities.curve.at', { time: format.clock(point.t) });
  const figureAt = point =>
    point.v > STANDSTILL_MPS ? format.velocity(point.v, sport) : { value: stopped, text: stopped };
  return (
    <>
      <Figure
        size="small"
        testID="curve-readout"
        label={chosen ? when(chosen) : t('activities.curve.fastest')}
        {...figureAt(chosen ?? fastest)}
      />
      <LineChart
        {...axis}
        label={t('activities.curve.summary', {
          name,
          fastest: figureAt(fastest).text,
          time: format.clock(fastest.t),
        })}
        points={series}
        x={point => point.t}
        xTicks={timeTicks(series)}
        formatX={seconds => format.duration(seconds).text}
        lines={[{ key: 'velocity', y, color, area: true, thin: true }]}
        describe={point => `${when(point)}, ${figureAt(point).text}`}
        selected={selected}
        onSelect={setSelected}
      />
    </>
  );
}

export function CurveCard({ activity }) {
  const t = useTranslate();
  const { sport } = activity;
  const color = useColors().sport[sport];
  const { series, absence } = useSpeedSeries(activity);
  if (!series && (activity.isManual || !activity.distanceM)) return null;

  const name = isPaced(sport) ? t('activities.curve.pace') : t('activities.curve.speed');
  const excuse = absence && t(`activities.curve.${absence}`);
  return (
    <Card testID="curve">
      <CardHeader icon={Gauge} tint={color} label={name} />
      {series && <Curve sport={sport} series={series} color={color} name={name} />}
      {absence === 'loading' ? (
        <ActivityIndicator aria-label={excuse} color={color} style={styles.loading} />
      ) : (
        absence && <Text tone="second">{excuse}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the chart, so that the page doesn't jump when it arrives.
  loading: { height: 238 },
});
