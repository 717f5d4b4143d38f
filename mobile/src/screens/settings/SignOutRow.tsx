import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useSignOut } from '../../hooks/account';
import { useConfirmation } from '../../hooks/useConfirmation';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ListRow
      title={t('settings.signOut.action')}
      trailing={signOut.isPending && <Spinner />}
      disabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
