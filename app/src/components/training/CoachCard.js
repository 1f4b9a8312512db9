import { compact } from 'es-toolkit';
import { useColors } from '../../theme/index.js';
import { Button, Card, CardHeader, Stack, Text } from '../ui/index.js';

/** A row of buttons from their props. The first is filled, but leaves cobalt to the session's Start. */
export function Answers({ answers }) {
  if (!answers.some(Boolean)) return null;
  return (
    <Stack row wrap gap={8}>
      {compact(answers).map(answer => (
        <Button
          key={answer.label}
          small
          grow
          variant={answer === answers[0] ? 'inverse' : 'secondary'}
          {...answer}
        />
      ))}
    </Stack>
  );
}

/** One thing that the coach says. Children, such as its figures, stand above the `answers`. */
export function CoachCard({
  icon,
  tone = 'accent',
  label,
  badge,
  title,
  message,
  answers = [],
  children,
  ...card
}) {
  const tint = useColors()[tone];
  return (
    <Card tint={tint} {...card}>
      <CardHeader icon={icon} tint={tint} label={label}>
        {badge}
      </CardHeader>
      <Stack gap={4}>
        {title && <Text variant="section">{title}</Text>}
        {message && <Text tone={title ? 'second' : 'main'}>{message}</Text>}
      </Stack>
      {children}
      <Answers answers={answers} />
    </Card>
  );
}
