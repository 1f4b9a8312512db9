import { noticeTexts } from '../../format/noticeTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Button, Notice } from '../ui/index.js';

const ONLY_NEWS = ['holdsHours', 'ceilingCosts', 'noBikeTest'];

/** `onRemedy(change)` takes the way out that a notice offers. A race's date is not ours to move. */
export function PlanNotice({ notice, goal, onRemedy, children }) {
  const t = useTranslate();
  const format = useFormat();
  const { code, remedy } = notice;
  return (
    <Notice
      tone={ONLY_NEWS.includes(code) ? 'accent' : 'warning'}
      {...noticeTexts(notice, goal, { t, format })}
    >
      {onRemedy && remedy && !remedy.raceDate && (
        <Button
          small
          variant="secondary"
          label={t('remedies.apply')}
          onPress={() => onRemedy(remedy)}
        />
      )}
      {children}
    </Notice>
  );
}
