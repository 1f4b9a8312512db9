import { sortBy, without } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { Medal, Plus, Trash } from '../../components/ui/icons.js';
import {
  Button,
  EmptyState,
  Group,
  IconButton,
  Row,
  Screen,
  useConfirm,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { applyScheduleChange, selectFollowedPlan } from '../../store/training/index.js';
import { NoRace } from './NoRace.js';

function TuneUpRow({ tuneUp, plan, navigation }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const confirm = useConfirm();
  const today = useSelector(selectToday);
  const name = tuneUp.name || format.raceKind(tuneUp);
  const result = useSelector(state => state.records.raceResult[tuneUp.id]);
  const openResult = () => navigation.navigate('RaceResult', { raceId: tuneUp.id });

  async function remove() {
    const isSure = await confirm({
      title: t('tuneUps.removeTitle', { name }),
      message: t('tuneUps.removeMessage'),
      confirmLabel: t('tuneUps.removeConfirm'),
      danger: true,
    });
    const changes = { tuneUps: without(plan.tuneUps, tuneUp) };
    if (isSure) await run(applyScheduleChange({ changes }), t('tuneUps.removed'));
  }

  return (
    <Row
      testID="tune-up"
      icon={Medal}
      title={name}
      value={result && format.clock(result.finishS)}
      onPress={tuneUp.date < today ? openResult : undefined}
      detail={[tuneUp.name && format.raceKind(tuneUp), format.date(tuneUp.date, 'full')]
        .filter(Boolean)
        .join(' · ')}
    >
      {tuneUp.date >= today && (
        <IconButton icon={Trash} label={t('tuneUps.remove', { name })} onPress={remove} />
      )}
    </Row>
  );
}

export function TuneUpsScreen({ navigation }) {
  const t = useTranslate();
  const plan = useSelector(selectFollowedPlan);
  if (!plan) return <NoRace />;

  const tuneUps = sortBy(plan.tuneUps ?? [], ['date']);
  return (
    <Screen
      title={t('tuneUps.title')}
      footer={
        <Button
          icon={Plus}
          label={t('tuneUps.add')}
          onPress={() => navigation.navigate('AddTuneUp')}
        />
      }
    >
      {tuneUps.length > 0 ? (
        <Group hint={t('tuneUps.intro')}>
          {tuneUps.map(tuneUp => (
            <TuneUpRow key={tuneUp.id} tuneUp={tuneUp} plan={plan} navigation={navigation} />
          ))}
        </Group>
      ) : (
        <EmptyState icon={Medal} title={t('tuneUps.emptyTitle')} message={t('tuneUps.intro')} />
      )}
    </Screen>
  );
}
