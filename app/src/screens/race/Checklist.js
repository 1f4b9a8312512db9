import { raceChecklist } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Circle, CircleCheck } from '../../components/ui/icons.js';
import { Group, Icon, Row } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsTicked, setTicked } from '../../store/race/index.js';
import { useColors } from '../../theme/index.js';

function Item({ planId, item }) {
  const t = useTranslate();
  const colors = useColors();
  const run = useRun();
  const ticked = useSelector(state => selectIsTicked(state, planId, item));
  const mark = ticked ? CircleCheck : Circle;
  return (
    <Row
      role="checkbox"
      aria-checked={ticked}
      leading={<Icon of={mark} size={24} color={ticked ? colors.successText : colors.secondText} />}
      title={t(`race.checklist.${item}`)}
      tone={ticked ? 'second' : 'main'}
      chevron={false}
      onPress={() => run(setTicked(planId, item, !ticked))}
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
