import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ResultRow } from '../../../components/race/ResultRow.js';
import { Flag, Moon } from '../../../components/ui/icons.js';
import { CardHeader, HeroCard, Icon, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectIsRestDay } from '../../../store/training/index.js';
import { RADIUS, themedStyles, useColors } from '../../../theme/index.js';

export function RaceDay({ plan, isFollowed }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const openRace = () => navigation.navigate('Race');
  return (
    <>
      <HeroCard tint={useColors().accent} glow={0.5} onPress={isFollowed ? openRace : undefined}>
        <CardHeader icon={Flag} label={t('training.week.raceDay')} />
        <Text variant="section">{useFormat().raceName(plan)}</Text>
      </HeroCard>
      {plan.status !== 'archived' && <ResultRow raceId={plan.id} />}
    </>
  );
}

export function FreeDay({ plan, date }) {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const isRestDay = useSelector(state => selectIsRestDay(state, plan, date));
  return (
    <Stack row gap={8} style={[styles.free, isRestDay && styles.rest]}>
      {isRestDay && <Icon of={Moon} size={16} color={colors.secondText} />}
      <Text tone="second">
        {isRestDay ? t('training.week.restDay') : t('training.week.noSession')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  free: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  rest: { borderWidth: 0, backgroundColor: colors.inset },
}));
