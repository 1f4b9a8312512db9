import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CalendarClock, Plus } from '../../components/ui/icons.js';
import { Button, Stack } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { AddSessionSheet } from './AddSessionSheet.js';

export function WeekActions({ plan, monday }) {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Stack row wrap gap={8}>
      <Button
        small
        grow
        variant="secondary"
        icon={CalendarClock}
        label={t('ownWeek.title')}
        onPress={() => navigate('OwnWeek', { planId: plan.id, monday })}
      />
      <Button
        small
        grow
        variant="secondary"
        icon={Plus}
        label={t('addSession.title')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddSessionSheet plan={plan} monday={monday} onClose={() => setIsAdding(false)} />
      )}
    </Stack>
  );
}
