import { Card, CardHeader, HeroCard, Stack } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';
import { Explainer } from './Explainer.js';

export function ProgressCard({ hero, icon, tint, title, terms, children, ...props }) {
  const colors = useColors();
  const Surface = hero ? HeroCard : Card;
  return (
    <Surface tint={tint ?? colors.accent} {...props}>
      <Stack row gap={4}>
        <Stack grow>
          <CardHeader icon={icon} tint={tint} label={title} />
        </Stack>
        <Explainer title={title} terms={terms} />
      </Stack>
      {children}
    </Surface>
  );
}
