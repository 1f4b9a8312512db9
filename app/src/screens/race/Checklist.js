import { raceChecklist } from '@tercet/core';
import { useSelector } from 'react-redux';
import { CheckRow } from '../../components/CheckRow.js';
import { Group } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsTicked, setTicked } from '../../store/race/index.js';

function Item({ planId, item }) {
  const t = useTranslate();
  const run = useRun();
  const ticked = useSelector(state => selectIsTicked(state, planId, item));
  return (
    <CheckRow
      title={t(`race.checklist.${item}`)}
      tone={ticked ? 'second' : 'main'}
      value={ticked}
      onChange={value => run(setTicked(planId, item, value))}
    />
  );
}

export function Checklist({ plan }) {
  const t = useTranslate();
  return raceChecklist(plan).map(({ stage, items }) => (
    <Group key={stage} label={t(`race.stages.${stage}`)}>
      {items.map(item => (
        <Item key={item} planId={plan.id} item={item} />
      ))}
    </Group>
  ));
}
