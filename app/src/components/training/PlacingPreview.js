import { useErrorText } from '../../hooks/useErrorText.js';
import { usePreview } from '../../hooks/usePreview.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { placeSession, previewPlacing } from '../../store/training/index.js';
import { Button, Notice } from '../ui/index.js';
import { WeekEffect } from './WeekEffect.js';

/**
 * The foot of a sheet that swaps, lengthens or adds a session: its effect, its warnings, and Save.
 * A sheet grows upward, so children come last, where no new warning moves them under the finger.
 */
export function PlacingPreview({ placing, label, toast, onSaved, children }) {
  const t = useTranslate();
  const run = useRun();
  const errorText = useErrorText();
  const [refusal, preview] = usePreview(previewPlacing, placing);

  async function save() {
    if ((await run(placeSession(placing), toast)).ok) onSaved();
  }

  return (
    <>
      {refusal && <Notice tone="danger" message={errorText(refusal)} />}
      {preview && <WeekEffect before={preview.before} after={preview.after} />}
      {preview?.warnings.length > 0 && (
        <Notice
          tone="warning"
          message={preview.warnings.map(code => t(`training.move.warnings.${code}`)).join(' ')}
        />
      )}
      {children}
      <Button label={label} disabled={!preview} onPress={save} />
    </>
  );
}
