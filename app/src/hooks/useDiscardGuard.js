import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/overlays/Dialogs.js';
import { useTranslate } from './useTranslate.js';

export function useDiscardQuestion() {
  const t = useTranslate();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
}

/** Asks before a form with unsaved input is left. Call what it returns once the input is saved. */
export function useDiscardGuard(hasInput) {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const isSaved = useRef(false);

  usePreventRemove(hasInput, async ({ data }) => {
    if (isSaved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
