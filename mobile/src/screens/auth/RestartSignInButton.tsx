import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '../../api/failure';
import { Button } from '../../components/Button';

/** Renders only when `error` says that the provider sign-in has expired. */
export function RestartSignInButton({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (getErrorResponse(error)?.code !== 'invalid_pending_token') return null;
  return (
    <Button
      variant="secondary"
      label={t('auth.oauth.restart')}
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
