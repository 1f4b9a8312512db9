import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { CoachCard } from '../../components/training/CoachCard.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissLesson } from '../../store/lessons.js';

export function LessonCard({ lesson }) {
  const t = useTranslate();
  const run = useRun();
  return (
    <CoachCard
      testID="lesson"
      icon={GraduationCap}
      label={t('lesson.label')}
      title={t(`lessons.${lesson}.title`)}
      message={t(`lessons.${lesson}.text`)}
      answers={[
        {
          variant: 'secondary',
          label: t('lesson.dismiss'),
          onPress: () => run(dismissLesson(lesson)),
        },
      ]}
    />
  );
}
