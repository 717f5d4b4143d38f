import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useResetFeed } from '../../hooks/feed';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../store/toast';

export function ResetLinkSection({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const feedReset = useResetFeed(propertyId);

  function resetLink(): void {
    feedReset.mutate(undefined, { onSuccess: () => showSuccess(t('sharing.reset.done')) });
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.reset.title'),
      message: t('sharing.reset.message'),
      confirmLabel: t('sharing.reset.action'),
      destructive: true,
    });
    if (isConfirmed) resetLink();
  }

  return (
    <Section hint={t('sharing.reset.hint')}>
      <RequestError error={feedReset.error} onRetry={resetLink} />
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="refresh" tone="danger" />}
          title={t('sharing.reset.action')}
          titleColor="danger"
          trailing={feedReset.isPending && <Spinner />}
          disabled={!isOnline || feedReset.isPending}
          onPress={() => void confirmReset()}
        />
      </RowGroup>
    </Section>
  );
}
