import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Hint } from '../../components/Hint';
import { ProgressBar } from '../../components/ProgressBar';
import { RequestError } from '../../components/RequestError';
import type { ImportMutation } from '../../hooks/imports';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ImportActionsProps {
  commit: ImportMutation;
  hasNewEvents: boolean;
  onImport: () => void;
  onClose: () => void;
}

export function ImportActions({
  commit,
  hasNewEvents,
  onImport,
  onClose,
}: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (commit.isSuccess) return <Button label={t('common.done')} onPress={onClose} />;
  return (
    <>
      {commit.isPending && <ProgressBar label={t('import.saving')} progress={commit.progress} />}
      <RequestError error={commit.error} />
      {!isOnline && <Hint>{t('import.offline')}</Hint>}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={commit.isPending}
          onPress={onClose}
        />
        <Button
          label={t('import.confirm')}
          loading={commit.isPending}
          disabled={!isOnline || !hasNewEvents}
          onPress={onImport}
        />
      </ButtonRow>
    </>
  );
}
