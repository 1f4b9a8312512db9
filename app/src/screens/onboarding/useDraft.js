import { useNavigation, useRoute } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { saveOnboardingDraft } from '../../store/onboarding/index.js';

/** Keeps the answers on the phone from the second step on. What it returns drops them. */
export function useDraft(step, answers) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  // On a full disk the answers are still on screen, and Generate says what is wrong.
  const save = useCallback(draft => dispatch(saveOnboardingDraft(draft)).catch(noop), [dispatch]);

  useEffect(() => {
    if (step === 0) return navigation.addListener('beforeRemove', () => save(null));
    save({ step, answers, params });
  }, [step, answers, params, navigation, save]);

  return () => save(null);
}
