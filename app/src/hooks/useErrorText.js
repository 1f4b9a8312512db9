import { Refusal } from '@tercet/core';
import { failureOf } from '../api/backend.js';
import { useServices } from './useServices.js';
import { useTranslate } from './useTranslate.js';

/** Puts an error into words. One that nobody foresaw is also reported. */
export function useErrorText() {
  const t = useTranslate();
  const { crashReports } = useServices();
  return error => {
    if (error instanceof Refusal) return t(`refusals.${error.code}`, error.values);
    if (error.isAxiosError) return t(`refusals.${failureOf(error)}`);
    crashReports.record(error);
    return t('refusals.unexpected');
  };
}
