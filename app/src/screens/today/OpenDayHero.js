import { useNavigation } from '@react-navigation/native';
import { isRaceDay } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Flag, Medal, Moon } from '../../components/ui/icons.js';
import { Button, CardHeader, HeroCard, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectRace, selectRaceResult } from '../../store/race/index.js';
import { selectKindOfOpenDay, selectPlanSessions } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';

const ICONS = { rest: Moon, free: Moon, race: Flag, finished: Medal };

function selectKind(state, plan, today) {
  const kind = selectKindOfOpenDay(state, plan, today);
  if (kind === 'race')
    return selectRaceResult(state, selectRace(state, plan.id)).finishS ? 'finished' : kind;
  const isSetAside = ({ date, excused }) => date === today && excused === 'comeback';
  return selectPlanSessions(state, plan.id).some(isSetAside) ? 'rest' : kind;
}

/** A day with no session: the rest day, a day that the week leaves free, or the race itself. */
export function OpenDayHero({ plan, today }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const kind = useSelector(state => selectKind(state, plan, today));
  return (
    <HeroCard tint={colors.accent} glow={0.5}>
      <CardHeader
        icon={ICONS[kind]}
        label={isRaceDay(plan, today) ? format.raceName(plan) : t('today.recovery')}
      />
      <Stack gap={4}>
        <Text variant="sheetTitle">{t(`today.${kind}Day`)}</Text>
        <Text tone="second">{t(`today.${kind}Message`)}</Text>
      </Stack>
      {kind === 'race' && (
        <Button label={t('today.racePlan')} onPress={() => navigation.navigate('Race')} />
      )}
    </HeroCard>
  );
}
