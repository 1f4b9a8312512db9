import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Flag, Share } from '../../components/ui/icons.js';
import { Button, EmptyState, Notice, PageGlow, Screen, Stack } from '../../components/ui/index.js';
import { ThresholdOffer } from '../../components/zones/ThresholdOffer.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { shareProgressImage } from '../../store/progress/index.js';
import { saveRaceResult, selectRace, selectRaceResult } from '../../store/race/index.js';
import { selectThresholdOffer } from '../../store/zones/index.js';
import { NoRace } from '../race/NoRace.js';
import { ForecastComparison } from './ForecastComparison.js';
import { ResultCard } from './ResultCard.js';
import { ResultSheet } from './ResultSheet.js';

function RaceResult({ race }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const card = useRef(null);
  const result = useSelector(state => selectRaceResult(state, race));
  const offer = useSelector(selectThresholdOffer);
  const [isTyping, setIsTyping] = useState(false);
  const isConfirmed = Boolean(result.id);
  const hasFinish = Boolean(result.finishS);
  const type = () => setIsTyping(true);

  const footer = hasFinish && (
    <Stack row wrap gap={8}>
      <Button grow variant="secondary" label={t('result.correct')} onPress={type} />
      {isConfirmed ? (
        <Button
          grow
          icon={Share}
          label={t('result.share')}
          onPress={() => run(shareProgressImage(card))}
        />
      ) : (
        <Button
          grow
          label={t('result.confirm')}
          onPress={() => run(saveRaceResult(race.id, result), t('result.saved'))}
        />
      )}
    </Stack>
  );

  return (
    <Screen backdrop={<PageGlow />} title={t('result.title')} footer={footer}>
      {hasFinish ? (
        <>
          <ResultCard ref={card} race={race} result={result} />
          {!isConfirmed && <Notice message={t('result.fromRecordings')} />}
          <ForecastComparison race={race} result={result} />
          {isConfirmed && offer?.test.date === race.date && <ThresholdOffer />}
        </>
      ) : (
        <EmptyState icon={Flag} title={format.raceName(race)} message={t('result.nothingRecorded')}>
          <Button label={t('result.enter')} onPress={type} />
        </EmptyState>
      )}
      {isTyping && <ResultSheet race={race} result={result} onClose={() => setIsTyping(false)} />}
    </Screen>
  );
}

export function RaceResultScreen({ route }) {
  const race = useSelector(state => selectRace(state, route.params.raceId));
  return race ? <RaceResult race={race} /> : <NoRace />;
}
