import { PLAN_TYPES, isTriathlon, raceLegsM } from '@tercet/core';
import { Medal, Mountain, Trophy, Zap } from '../../components/ui/icons.js';
import { OptionCard, SPORT_ICONS, Stack } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const ICONS = { sprint: Zap, olympic: Medal, half: Mountain, ironman: Trophy, ...SPORT_ICONS };

export function TypeStep({ goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const legsOf = type =>
    Object.entries(raceLegsM({ type }))
      .map(([sport, metres]) => format.distance(metres, sport).text)
      .join(' · ');

  return (
    <Stack gap={8} role="radiogroup" aria-label={t('onboarding.type.title')}>
      {PLAN_TYPES.map(type => (
        <OptionCard
          key={type}
          icon={ICONS[type]}
          tint={colors.sport[type]}
          title={t(`planTypes.${type}`)}
          detail={isTriathlon(type) ? legsOf(type) : t(`onboarding.type.${type}`)}
          chosen={goal.type === type}
          onPress={() => onChange({ type })}
        />
      ))}
    </Stack>
  );
}
