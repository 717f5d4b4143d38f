import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertyReference } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useDeleteAccount } from '../../hooks/account';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';

interface DeleteAccountConfirmationProps {
  deletedProperties: PropertyReference[];
}

export function DeleteAccountConfirmation({
  deletedProperties,
}: DeleteAccountConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteAccount();
  const propertyCount = deletedProperties.length;

  async function deleteAccount(): Promise<void> {
    const properties = deletedProperties.map(({ name }) => name).join(', ');
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message:
        propertyCount > 0
          ? t('settings.deleteAccount.confirmMessageWithProperties', { properties })
          : t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <EmptyState
        icon="person-remove-outline"
        tone="danger"
        title={t('settings.deleteAccount.heading')}
        message={t('settings.deleteAccount.message')}
      />
      {propertyCount > 0 && (
        <Section
          title={t('settings.deleteAccount.deletedTitle')}
          hint={t('settings.deleteAccount.deletedHint', { count: propertyCount })}
        >
          <RowGroup>
            {deletedProperties.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<IconDisc icon="home-outline" tone="danger" />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RequestError error={deletion.error} onRetry={deleteAccount} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteAccount.action')}
        loading={deletion.isPending}
        disabled={!isOnline}
        onPress={deleteAccount}
      />
    </>
  );
}
