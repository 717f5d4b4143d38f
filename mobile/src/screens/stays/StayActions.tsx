import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property, Stay } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Hint } from '../../components/Hint';
import { RequestError } from '../../components/RequestError';
import { useDeleteStay } from '../../hooks/stayMutations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorToastAfterUnmount } from '../../hooks/useErrorToastAfterUnmount';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getStayLabel } from '../../lib/stayLabels';
import { useToast } from '../../store/toast';
import { DownloadInviteButton } from './DownloadInviteButton';

interface StayActionsProps {
  stay: Stay;
  property: Property;
  onDeleted: () => void;
}

export function StayActions({ stay, property, onDeleted }: StayActionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const showErrorAfterUnmount = useErrorToastAfterUnmount();
  const { mutateAsync: requestDeletion } = useDeleteStay();
  // These callbacks also run after the sheet has closed, unlike those passed to `mutate`.
  const deletion = useMutation({
    mutationFn: () => requestDeletion(stay),
    onSuccess: () => toast.showSuccess(t('stays.deleted')),
    onError: showErrorAfterUnmount,
  });

  function deleteStay(): void {
    deletion.mutate(undefined, { onSuccess: () => onDeleted() });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('stays.delete.title'),
      message: t('stays.delete.message', {
        stay: getStayLabel(stay, t),
        dates: formatDateRange(stay),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteStay();
  }

  return (
    <>
      <RequestError error={deletion.error} onRetry={deleteStay} />
      <DownloadInviteButton stay={stay} property={property} />
      {property.permissions.includes('editStays') && (
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              disabled={!isOnline}
              onPress={() =>
                navigation.navigate('EditStay', { propertyId: property.id, stayId: stay.id })
              }
            />
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('common.delete')}
              disabled={!isOnline}
              loading={deletion.isPending}
              onPress={() => void confirmDeletion()}
            />
          </ButtonRow>
          {!isOnline && <Hint>{t('calendar.restriction.offline')}</Hint>}
        </>
      )}
    </>
  );
}
