import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/overlays/Toasts.js';
import { useErrorText } from './useErrorText.js';
import { useTranslate } from './useTranslate.js';

/**
 * `run(thunk, message?)` dispatches and resolves to `{ok, result}`. A failure shows as a toast;
 * so does `message` on success, with Undo where the thunk resolved to `{undo}`.
 */
export function useRun() {
  const t = useTranslate();
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();

  return useCallback(
    async function run(thunk, message) {
      try {
        const result = await dispatch(thunk);
        const action = result?.undo && { label: t('common.undo'), onPress: () => run(result.undo) };
        if (message) toast({ message, action });
        return { ok: true, result };
      } catch (error) {
        toast({ message: errorText(error), isError: true });
        return { ok: false };
      }
    },
    [t, dispatch, toast, errorText],
  );
}
