import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  CardHeader,
  Chips,
  Pill,
  Stack,
  Text,
} from '../../app/src/components/ui/index.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { selectUser } from '../../app/src/store/account/selectors.js';
import { selectIsPremium } from '../../app/src/store/premium/index.js';
import { useRemembered } from './useRemembered.js';

const OUTCOMES = [
  { value: 'purchased', label: 'Is paid' },
  { value: 'failed', label: 'Is declined' },
  { value: 'pending', label: 'Stays pending' },
  { value: 'cancelled', label: 'Is abandoned' },
];

export function BillingSection() {
  const { localStore } = useServices();
  const outcome = useRemembered(localStore.outcome);
  const isPremium = useSelector(selectIsPremium);
  if (!useSelector(selectUser)) return null;

  const actions = {
    'Start trial': localStore.startTrial,
    'Lapse Premium': localStore.lapse,
    'Approve pending': localStore.approve,
    'Forget purchases': localStore.forget,
  };
  return (
    <Card>
      <CardHeader label="Store">
        <Pill label={isPremium ? 'Subscribed' : 'Free'} tone={isPremium ? 'success' : 'second'} />
      </CardHeader>
      <Stack row wrap gap={8}>
        {Object.entries(actions).map(([label, act]) => (
          <Button key={label} small variant="secondary" label={label} onPress={act} />
        ))}
      </Stack>
      <Text variant="rowTitle">A purchase</Text>
      <Chips
        label="A purchase"
        options={OUTCOMES}
        value={outcome}
        onChange={localStore.outcome.set}
      />
    </Card>
  );
}
