import { MINUTE_S } from '@tercet/core';
import { range } from 'es-toolkit';
import { LineChart } from '../../../../components/charts/index.js';
import { Figure, FigureRow, Stack } from '../../../../components/ui/index.js';
import { targetFigure } from '../../../../format/zoneFigures.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useTranslate } from '../../../../hooks/useTranslate.js';
import { useColors } from '../../../../theme/index.js';

const TICK_STEPS_S = [1, 2, 5, 10, 15, 20, 30, 60, 120, 240].map(minutes => minutes * MINUTE_S);
// Room for "10:00", so that every panel's time axis starts at the same place.
const LABEL_LENGTH = 5;

function timeTicks(points) {
  const endS = points.at(-1).t;
  const stepS = TICK_STEPS_S.find(step => step >= endS / 4) ?? Math.ceil(endS / 4);
  return range(stepS, endS, stepS).filter(tick => tick >= points[0].t);
}

/** One channel over time, with its reading and its target at the `selected` point. */
export function CurvePanel({ panel, points, bands, height, ...scrubber }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const {
    channel,
    name,
    color,
    figureOf,
    top,
    axis: { yOf, ...axis },
  } = panel;
  const chosen = points[scrubber.selected];
  const figureAt = point => figureOf(point[channel] ?? NaN);
  const target = bands.find(
    ({ startS, endS }) => !endS || (chosen?.t >= startS && chosen?.t <= endS),
  );
  const highest = t(`recording.highest.${name}`);

  return (
    <Stack gap={2}>
      <FigureRow>
        <Figure
          size="small"
          testID={`curve-${name}`}
          label={chosen ? t(`recording.channels.${name}`) : highest}
          {...(chosen ? figureAt(chosen) : figureOf(top))}
        />
        {target && (
          <Figure
            size="small"
            tone="second"
            testID={`target-${name}`}
            label={t('recording.target')}
            {...targetFigure(format, target)}
            unit={null}
          />
        )}
      </FigureRow>
      <LineChart
        {...axis}
        {...scrubber}
        label={`${t(`recording.channels.${name}`)}. ${highest}: ${figureOf(top).text}`}
        describe={point =>
          `${t('recording.at', { time: format.clock(point.t) })}, ${figureAt(point).text}`
        }
        height={height}
        labelLength={LABEL_LENGTH}
        points={points}
        x={point => point.t}
        xTicks={timeTicks(points)}
        formatX={seconds => format.duration(seconds).text}
        lines={[
          {
            key: channel,
            y: point => yOf(point[channel] ?? NaN),
            color,
            area: !bands.length,
            thin: true,
          },
        ]}
        bands={bands.map(({ low, high, startS, endS }) => ({
          from: yOf(low),
          to: yOf(high),
          start: startS,
          end: endS,
          color: colors.accentText,
        }))}
      />
    </Stack>
  );
}
