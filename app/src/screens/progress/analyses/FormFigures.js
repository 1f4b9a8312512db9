import { formState, roundedForm } from '@tercet/core';
import { Figure, FigureGrid, Pill, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';

const TONES = {
  rested: 'second',
  fresh: 'success',
  balanced: 'second',
  productive: 'accent',
  overloaded: 'danger',
};

/** A day's fitness, fatigue and form under its `name`, with what that form means. */
export function FormFigures({ name, day }) {
  const t = useTranslate();
  const format = useFormat();
  const form = roundedForm(day);
  const state = formState(form);
  return (
    <Stack gap={8}>
      <Stack row wrap gap={4} justify="space-between">
        <Text variant="rowTitle">{name}</Text>
        <Pill tone={TONES[state]} label={t(`progress.formStates.${state}`)} />
      </Stack>
      <FigureGrid columns={3}>
        <Figure label={t('progress.glossary.fitness.title')} value={format.number(day.fitness)} />
        <Figure label={t('progress.glossary.fatigue.title')} value={format.number(day.fatigue)} />
        <Figure
          label={t('progress.glossary.form.title')}
          value={(form > 0 ? '+' : '') + format.number(form)}
        />
      </FigureGrid>
    </Stack>
  );
}
