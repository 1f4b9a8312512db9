import { Answers, CoachCard } from '../../components/training/CoachCard.js';
import { GraduationCap } from '../../components/ui/icons.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissLesson } from '../../store/lessons.js';
import { useColors } from '../../theme/index.js';
import { Caution } from './Caution.js';

export function LessonCard({ lesson, isAboutSafety }) {
  const t = useTranslate();
  const run = useRun();
  const { warning } = useColors();
  const card = {
    testID: 'lesson',
    icon: GraduationCap,
    title: t(`lessons.${lesson}.title`),
    message: t(`lessons.${lesson}.text`),
  };
  const answers = [
    { variant: 'secondary', label: t('lesson.dismiss'), onPress: () => run(dismissLesson(lesson)) },
  ];
  if (!isAboutSafety) return <CoachCard {...card} label={t('lesson.label')} answers={answers} />;
  return (
    <Caution {...card} tint={warning} detail={t('lesson.label')}>
      <Answers answers={answers} />
    </Caution>
  );
}
