import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ActivityRow } from '../../components/activities/ActivityRow.js';
import { Button, Card, CardHeader, Group, Stack, Text } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { acknowledgeChange, linkActivity } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';

export function CreditQuestion({ question }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { session, activity } = question;
  return (
    <Card testID="credit-question" tint={useColors().accent}>
      <CardHeader icon={MessageCircle} label={t('training.silence.label')} />
      <Text variant="section">
        {t('credit.question', {
          day: format.date(session.date, 'weekday'),
          title: sessionTitle(session, t),
        })}
      </Text>
      <Group>
        <ActivityRow activity={activity} />
      </Group>
      <Stack row wrap gap={8}>
        <Button
          small
          grow
          label={t('credit.yes')}
          onPress={() => run(linkActivity(session.id, activity), t('credit.counted'))}
        />
        <Button
          small
          grow
          variant="secondary"
          label={t('credit.no')}
          onPress={() => run(acknowledgeChange(question))}
        />
      </Stack>
    </Card>
  );
}
