import { useState } from 'react';
import { Target } from '../../components/ui/icons.js';
import { Button, Card, CardHeader, Figure, Pill, Stack, Text } from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { roughTime } from './raceTimes.js';
import { TargetScale } from './TargetScale.js';
import { TargetSheet } from './TargetSheet.js';

const TONES = {
  comfortable: 'success',
  onTrack: 'success',
  needsEndurance: 'warning',
  stretch: 'warning',
  unlikely: 'danger',
};

function Need({ kind, now, needed }) {
  const t = useTranslate();
  const format = useFormat();
  const lines = [
    [t(`race.target.thresholds.${kind}`), zoneFigure(format, kind, needed).text],
    [t('race.target.now'), zoneFigure(format, kind, now).text],
  ];
  return <PairedLines testID="need" lines={lines} />;
}

function Verdict({ targetS, prediction, target: { verdict, gapS, needs } }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <>
      <Stack row wrap gap={4} justify="space-between">
        <Figure value={format.clock(targetS)} />
        <Pill tone={TONES[verdict]} label={t(`race.target.verdicts.${verdict}`)} />
      </Stack>
      <TargetScale targetS={targetS} fastS={prediction.fastS} slowS={prediction.slowS} />
      <Text>
        {t(`race.target.advice.${verdict}`, {
          gap: roughTime(format, Math.abs(gapS), prediction).text,
        })}
      </Text>
      {needs.length > 0 && (
        <Text variant="label" tone="second">
          {t('race.target.needs')}
        </Text>
      )}
      {needs.map(need => (
        <Need key={need.kind} {...need} />
      ))}
    </>
  );
}

export function TargetCard({ plan, prediction, target }) {
  const t = useTranslate();
  const tint = useColors()[TONES[target?.verdict] ?? 'accent'];
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card tint={tint} testID="target-time">
      <CardHeader icon={Target} tint={tint} label={t('race.target.title')} />
      {target ? (
        <Verdict targetS={plan.targetTime} prediction={prediction} target={target} />
      ) : (
        <Text tone="second">{t('race.target.none')}</Text>
      )}
      <Button
        small
        variant="secondary"
        label={target ? t('race.target.change') : t('race.target.set')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TargetSheet plan={plan} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
