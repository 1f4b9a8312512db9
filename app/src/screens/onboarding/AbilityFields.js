import { LONGEST_FIELDS, longestFigure } from '../../components/goal/longestFigure.js';
import { Chips, Field } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { sportsToAskAbout } from './goalOfAnswers.js';
import { longestSteps } from './longestSteps.js';

/** How far a beginner can swim and run without stopping. */
export function AbilityFields({ goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  return sportsToAskAbout(goal).map(sport => {
    const field = LONGEST_FIELDS[sport];
    const steps = longestSteps(goal, sport).first;
    const textOf = step => longestFigure(format, goal, sport, step).text;
    const label = t(`goal.withoutStopping.${sport}`);
    return (
      <Field key={sport} label={label}>
        <Chips
          label={label}
          options={steps.map(value => ({
            value,
            label: value ? textOf(value) : t('goal.under', { length: textOf(steps[1]) }),
          }))}
          value={steps.findLast(step => step <= goal.longestRecent?.[field])}
          onChange={value => onChange({ longestRecent: { ...goal.longestRecent, [field]: value } })}
        />
      </Field>
    );
  });
}
