import { useSelector } from 'react-redux';
import { Clock, X } from '../../../components/ui/icons.js';
import { DateField, IconButton, Stack } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectToday } from '../../../store/device/selectors.js';

const USUAL_START = '07:00';

export function StartFields({ form }) {
  const t = useTranslate();
  const today = useSelector(selectToday);
  const { date, time } = form.typed;
  const setTime = form.set('time');
  return (
    <>
      <Stack row gap={8} align="flex-end">
        <DateField
          grow
          label={t('activities.form.date')}
          value={date}
          max={today}
          error={form.errorOf('date')}
          onChange={form.set('date')}
        />
        {!time && (
          <IconButton
            icon={Clock}
            label={t('activities.form.addTime')}
            onPress={() => setTime(USUAL_START)}
          />
        )}
      </Stack>
      {time && (
        <Stack row gap={8} align="flex-end">
          <DateField
            grow
            mode="time"
            label={t('activities.form.time')}
            value={time}
            error={form.errorOf('time')}
            onChange={setTime}
          />
          <IconButton
            icon={X}
            label={t('activities.form.removeTime')}
            onPress={() => setTime(null)}
          />
        </Stack>
      )}
    </>
  );
}
