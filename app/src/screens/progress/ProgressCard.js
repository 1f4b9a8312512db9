import { Card, CardHeader, HeroCard } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';
import { Explainer } from './Explainer.js';

export function ProgressCard({ hero, icon, tint, title, terms, children, ...props }) {
  const colors = useColors();
  const Surface = hero ? HeroCard : Card;
  return (
    <Surface tint={tint ?? colors.accent} {...props}>
      <CardHeader icon={icon} tint={tint} label={title}>
        <Explainer title={title} terms={terms} />
      </CardHeader>
      {children}
    </Surface>
  );
}
