import Svg from 'react-native-svg';
import { Bars } from '../../components/charts/Bars.js';
import { PhaseLegend } from '../../components/charts/PhaseLegend.js';
import { Scrubber } from '../../components/charts/Scrubber.js';
import { Stack } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { faded, useColors } from '../../theme/index.js';

const HEIGHT = 48;
const LEAST_HEIGHT = 3;
const BAR_SHARE = 0.76;

/** One control rather than a button a week: a year's bars are too thin to tap one by one. */
export function SeasonBars({ weeks, week, position, onChange }) {
  const t = useTranslate();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const mostS = Math.max(1, ...weeks.map(each => each.plannedS));
  const step = width / weeks.length;

  const bars = weeks.flatMap((each, index) => {
    const bar = (height, color) => ({
      x: step * (index + (1 - BAR_SHARE) / 2),
      y: HEIGHT - height,
      width: step * BAR_SHARE,
      height,
      color,
    });
    const [ink, opacity] = each === week ? [colors.text, 0.75] : [colors.phase[each.phase], 0.5];
    const planned = Math.max(LEAST_HEIGHT, (HEIGHT * each.plannedS) / mostS);
    const done = Math.min(planned, (HEIGHT * each.doneS) / mostS);
    return [bar(planned, faded(ink, opacity)), ...(done ? [bar(done, ink)] : [])];
  });

  return (
    <Stack gap={10}>
      <Scrubber
        label={t('training.plan.season')}
        count={weeks.length}
        selected={weeks.indexOf(week)}
        valueText={position}
        indexAt={x => Math.floor(x / step)}
        onSelect={index => onChange(weeks[index].monday)}
        onLayout={onLayout}
      >
        <Svg aria-hidden width={width} height={HEIGHT}>
          <Bars bars={bars} />
        </Svg>
      </Scrubber>
      <PhaseLegend weeks={weeks} />
    </Stack>
  );
}
