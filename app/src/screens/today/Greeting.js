import { useSelector } from 'react-redux';
import { Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectDisplayName } from '../../store/account/selectors.js';
import { selectHour, selectToday } from '../../store/device/selectors.js';
import { useIsTextLarge } from '../../theme/index.js';

function partOfDay(hour) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const t = useTranslate();
  const format = useFormat();
  const today = useSelector(selectToday);
  const hour = useSelector(selectHour);
  const firstName = useSelector(selectDisplayName)?.split(' ')[0];
  const variant = useRoom().isTall ? 'title' : 'section';
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap={4}>
      <Text variant="label" tone="second">
        {format.date(today, 'long')}
      </Text>
      {!isTextLarge && (
        <Text variant={variant}>
          {t(`today.greeting.${partOfDay(hour)}`)}
          <Text variant={variant} role={undefined} tone="accent">
            {firstName || t('today.athlete')}
          </Text>
        </Text>
      )}
    </Stack>
  );
}
