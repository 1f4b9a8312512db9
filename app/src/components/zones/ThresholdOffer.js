import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useSelector } from 'react-redux';
import { Button, Card, CardHeader, Figure, Stack, Text } from '../ui/index.js';
import { testResultText } from './testResultText.js';
import { useSaveTest } from './useSaveTest.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { declineOffer, selectThresholdOffer } from '../../store/zones/index.js';
import { useColors } from '../../theme/index.js';

/** A recent effort that beats a threshold, offered as a test. Null when there is none. */
export function ThresholdOffer() {
  const t = useTranslate();
  const format = useFormat();
  const { success } = useColors();
  const navigation = useNavigation();
  const run = useRun();
  const saveTest = useSaveTest();
  const offer = useSelector(selectThresholdOffer);
  if (!offer) return null;

  const { test, kind, from, to } = offer;
  return (
    <Card tint={success} testID="threshold-offer">
      <CardHeader icon={TrendingUp} tint={success} label={t(`zones.thresholds.${kind}`)} />
      <Stack gap={4}>
        <Text variant="section">{t('zones.offer.title')}</Text>
        <Text tone="second">
          {t('zones.offer.evidence', {
            date: format.date(test.date, 'long'),
            result: testResultText(test, { t, format }),
          })}
        </Text>
      </Stack>
      <Stack row wrap gap={24}>
        <Figure label={t('zones.offer.now')} tone="second" {...zoneFigure(format, kind, from)} />
        <Figure label={t('zones.offer.shown')} tone="success" {...zoneFigure(format, kind, to)} />
      </Stack>
      <Stack row wrap gap={8}>
        <Button small grow label={t('zones.offer.accept')} onPress={() => saveTest(test)} />
        <Button
          small
          grow
          variant="secondary"
          label={t('zones.offer.decline')}
          onPress={() => run(declineOffer(offer), t('zones.offer.declined'))}
        />
      </Stack>
      {test.activityId && (
        <Button
          small
          variant="plain"
          label={t('zones.offer.view')}
          onPress={() => navigation.navigate('Activity', { activityId: test.activityId })}
        />
      )}
    </Card>
  );
}
