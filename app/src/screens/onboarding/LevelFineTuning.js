import { LEVELS, MINUTE_S, sportsOfPlan, YARD_M } from '@tercet/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useSelector } from 'react-redux';
import { EquipmentFields } from '../../components/goal/EquipmentFields.js';
import { LadderStepper } from '../../components/goal/LadderStepper.js';
import { Card, CardHeader, Chips, Disclosure, SPORT_ICONS } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUnits } from '../../store/device/selectors.js';
import { useColors } from '../../theme/index.js';

const minutes = (...counts) => counts.map(count => count * MINUTE_S);
const yards = (...counts) => counts.map(count => count * YARD_M);

const LONGEST = {
  swim: {
    field: 'swimM',
    steps: [0, 25, 50, 100, 200, 400, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000],
    imperial: yards(0, 25, 50, 125, 250, 500, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000),
  },
  bike: { field: 'bikeS', steps: minutes(0, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360) },
  run: { field: 'runS', steps: minutes(0, 10, 20, 30, 40, 50, 60, 75, 90, 105, 120, 150, 180) },
};

function SportLevel({ sport, goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const units = useSelector(selectUnits);
  const { field, steps, imperial = steps } = LONGEST[sport];
  const longest = goal.longestRecent?.[field];
  const figureOf = sport === 'swim' ? format.distance : format.duration;
  return (
    <Card>
      <CardHeader
        icon={SPORT_ICONS[sport]}
        tint={colors.sport[sport]}
        label={t(`sports.${sport}`)}
      />
      {sportsOfPlan(goal).length > 1 && (
        <Chips
          fill
          label={t(`sports.${sport}`)}
          options={LEVELS.map(value => ({ value, label: t(`levels.${value}`) }))}
          value={goal.sportLevels?.[sport] ?? goal.level}
          onChange={level => onChange({ sportLevels: { ...goal.sportLevels, [sport]: level } })}
        />
      )}
      <LadderStepper
        label={t(`goal.longestRecent.${sport}`)}
        ladder={[undefined, ...(units === 'imperial' ? imperial : steps)]}
        value={longest}
        figure={longest === undefined ? { value: t('goal.notSure') } : figureOf(longest, sport)}
        onChange={value => onChange({ longestRecent: { ...goal.longestRecent, [field]: value } })}
      />
    </Card>
  );
}

export function LevelFineTuning({ goal, onChange }) {
  const t = useTranslate();
  return (
    <Disclosure
      icon={SlidersHorizontal}
      title={t('goal.fineTune')}
      detail={t('goal.fineTuneLevel')}
    >
      {sportsOfPlan(goal).map(sport => (
        <SportLevel key={sport} sport={sport} goal={goal} onChange={onChange} />
      ))}
      <EquipmentFields goal={goal} onChange={onChange} />
    </Disclosure>
  );
}
