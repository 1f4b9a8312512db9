import { useTranslate } from '../../hooks/useTranslate.js';
import { Notice } from '../ui/index.js';

/** What the coach has against one field of a goal, with the remedy. */
export function Problems({ problems, field }) {
  const t = useTranslate();
  return problems
    .filter(problem => problem.field === field)
    .map(({ code, values, blocking }) => {
      const message = t(`refusals.${code}`, values);
      return <Notice key={message} tone={blocking ? 'danger' : 'warning'} message={message} />;
    });
}
