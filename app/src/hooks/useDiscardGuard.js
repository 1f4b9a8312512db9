import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/overlays/Dialogs.js';

/** Asks before a form with unsaved input is left. Call what it returns once the input is saved. */
export function useDiscardGuard(hasInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const ask = () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });

  usePreventRemove(hasInput, async ({ data }) => {
    if (isSaved.current || (await ask())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
