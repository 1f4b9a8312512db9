import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CoachCard } from '../training/CoachCard.js';
import { TrendingUp } from '../ui/icons.js';
import { Figure, Stack } from '../ui/index.js';
import { testResultText } from './testResultText.js';
import { useSaveTest } from './useSaveTest.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { declineOffer, selectThresholdOffer } from '../../store/zones/index.js';

/** A recent effort that beats a threshold, offered as a test. Null when there is none. */
export function ThresholdOffer() {
  const t = useTranslate();
  const format = useFormat();
  const navigation = useNavigation();
  const run = useRun();
  const saveTest = useSaveTest();
  const offer = useSelector(selectThresholdOffer);
  if (!offer) return null;

  const { test, kind, from, to } = offer;
  return (
    <CoachCard
      testID="threshold-offer"
      icon={TrendingUp}
      tone="success"
      label={t(`zones.thresholds.${kind}`)}
      title={t('zones.offer.title')}
      message={t('zones.offer.evidence', {
        date: format.date(test.date, 'long'),
        result: testResultText(test, { t, format }),
      })}
      answers={[
        { label: t('zones.offer.accept'), onPress: () => saveTest(test) },
        {
          label: t('zones.offer.decline'),
          onPress: () => run(declineOffer(offer), t('zones.offer.declined')),
        },
        test.activityId && {
          variant: 'plain',
          label: t('zones.offer.view'),
          onPress: () => navigation.navigate('Activity', { activityId: test.activityId }),
        },
      ]}
    >
      <Stack row wrap gap={24}>
        <Figure label={t('zones.offer.now')} tone="second" {...zoneFigure(format, kind, from)} />
        <Figure label={t('zones.offer.shown')} tone="success" {...zoneFigure(format, kind, to)} />
      </Stack>
    </CoachCard>
  );
}
