import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../api/failure';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useRedeemInvite } from '../../hooks/inviteAcceptance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../store/toast';

/** Redeems the token of an opened link on mount, then shows the property list. */
export function InviteLinkProgress({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, error } = useRedeemInvite();

  function showPropertyList(): void {
    toast.showSuccess(t('properties.redeem.accepted'));
    // Two steps, because an unsaved form below this screen can refuse the second.
    navigation.goBack();
    navigation.popTo('PropertyList');
  }

  function redeemToken(): void {
    mutate({ token }, { onSuccess: showPropertyList });
  }

  const handleMount = useEffectEvent(redeemToken);
  useEffect(() => handleMount(), []);

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="mail-unread-outline"
          tone="warning"
          title={t('properties.redeem.failed')}
          message={getErrorMessage(error)}
        >
          {isRetryable(error) ? (
            <Button label={t('common.retry')} onPress={redeemToken} />
          ) : (
            <Button
              variant="secondary"
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState icon="mail-open-outline" tone="success" title={t('properties.redeem.joining')}>
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}
