import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/errorMessage';
import { useFormatter } from './useFormatter';

/** Returns a function that turns any thrown value into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useCallback((error) => getErrorMessage(error, t, formatter), [t, formatter]);
}
