import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import { useSelector } from 'react-redux';
import { Button, CardHeader, HeroCard, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectKindOfOpenDay } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';

/** A day with no session: the rest day, a day that the week leaves free, or the race itself. */
export function OpenDayHero({ plan, today }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const kind = useSelector(state => selectKindOfOpenDay(state, plan, today));
  const isRace = kind === 'race';
  return (
    <HeroCard tint={colors.accent} glow={0.5}>
      <CardHeader
        icon={isRace ? Flag : Moon}
        label={isRace ? format.raceName(plan) : t('today.recovery')}
      />
      <Stack gap={4}>
        <Text variant="sheetTitle">{t(`today.${kind}Day`)}</Text>
        <Text tone="second">{t(`today.${kind}Message`)}</Text>
      </Stack>
      {isRace && <Button label={t('today.racePlan')} onPress={() => navigation.navigate('Race')} />}
    </HeroCard>
  );
}
