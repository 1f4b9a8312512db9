import { useSelector } from 'react-redux';
import { selectTuneUpName } from '../store/training/index.js';
import { useTranslate } from './useTranslate.js';

/** A tune-up race goes by the name that the athlete gave it. */
export function useSessionTitle(session) {
  const t = useTranslate();
  const raceName = useSelector(state => session?.tuneUpId && selectTuneUpName(state, session));
  return session && (raceName || t(`workouts.${session.title}.title`));
}
