import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Button, Card, CardHeader, Stack, Text } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissLesson } from '../../store/lessons.js';
import { useColors } from '../../theme/index.js';

export function LessonCard({ lesson }) {
  const t = useTranslate();
  const run = useRun();
  return (
    <Card testID="lesson" tint={useColors().accent}>
      <CardHeader icon={GraduationCap} label={t('lesson.label')} />
      <Stack gap={4}>
        <Text variant="section">{t(`lessons.${lesson}.title`)}</Text>
        <Text tone="second">{t(`lessons.${lesson}.text`)}</Text>
      </Stack>
      <Button
        small
        variant="secondary"
        label={t('lesson.dismiss')}
        onPress={() => run(dismissLesson(lesson))}
      />
    </Card>
  );
}
