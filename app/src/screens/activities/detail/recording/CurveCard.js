import { chartPoints } from '@tercet/core';
import { useState } from 'react';
import { ChartPlaceholder, Legend } from '../../../../components/charts/index.js';
import { ChartSpline } from '../../../../components/ui/icons.js';
import { Card, CardHeader, Pill, Text } from '../../../../components/ui/index.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useTranslate } from '../../../../hooks/useTranslate.js';
import { faded, useColors } from '../../../../theme/index.js';
import { CurvePanel } from './CurvePanel.js';
import { panelsOf } from './panels.js';
import { useTargetBands } from './useTargetBands.js';

const HEIGHTS = { first: 170, later: 116 };

function Frame({ sport, aside, children }) {
  const t = useTranslate();
  return (
    <Card testID="curve">
      <CardHeader icon={ChartSpline} tint={useColors().sport[sport]} label={t('recording.title')}>
        {aside}
      </CardHeader>
      {children}
    </Card>
  );
}

/** Every channel under one cursor. */
function Curves({ activity, recording, points, panels }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const bands = useTargetBands(activity, recording).filter(band => recording[band.channel]);
  const [selected, setSelected] = useState(null);
  const time = points[selected] && format.clock(points[selected].t);
  const legend = bands.some(band => band.estimated)
    ? t('recording.estimatedTargets')
    : t('recording.targets');
  return (
    <Frame sport={activity.sport} aside={time && <Pill label={t('recording.at', { time })} />}>
      {panels.map((panel, index) => (
        <CurvePanel
          key={panel.channel}
          panel={panel}
          points={points}
          bands={bands.filter(band => band.channel === panel.channel)}
          height={index ? HEIGHTS.later : HEIGHTS.first}
          selected={selected}
          onSelect={setSelected}
        />
      ))}
      {bands.length > 0 && (
        <Legend items={[{ label: legend, color: faded(colors.accentText, 0.3) }]} />
      )}
    </Frame>
  );
}

/** Without a curve, `absence` says why: `loading`, `waiting` for Strava, or `unrecorded`. */
export function CurveCard({ activity, recording, absence }) {
  const t = useTranslate();
  const wording = { t, format: useFormat(), colors: useColors() };
  const points = recording ? chartPoints(recording) : [];
  const panels = panelsOf(activity.sport, recording, points, wording);
  if (panels.length)
    return <Curves activity={activity} recording={recording} points={points} panels={panels} />;
  if (activity.isManual || !activity.distanceM) return null;
  return (
    <Frame sport={activity.sport}>
      {absence === 'loading' ? (
        <ChartPlaceholder height={400} />
      ) : (
        <Text tone="second">{t(`recording.${absence}`)}</Text>
      )}
    </Frame>
  );
}
