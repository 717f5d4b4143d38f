import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RotationWeek } from '../../api/generated';
import { ActionFooter } from '../../components/ActionFooter';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { RequestError } from '../../components/RequestError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getAssignedWeeks } from '../../lib/rotation';

interface RotationFooterProps {
  preview: UseQueryResult<RotationWeek[]>;
  error: Error | null;
  isSaving: boolean;
  onSave: () => void;
}

export function RotationFooter({
  preview,
  error,
  isSaving,
  onSave,
}: RotationFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const weekCount = getAssignedWeeks(preview.data ?? []).length;
  const isPreviewCurrent = !!preview.data && !preview.isPlaceholderData;
  return (
    <ActionFooter>
      <RequestError error={error} />
      {isPreviewCurrent && weekCount === 0 && (
        <InlineError message={t('rotation.nothingAvailable')} />
      )}
      <Button
        label={weekCount > 0 ? t('rotation.bookWeeks', { count: weekCount }) : t('rotation.book')}
        loading={isSaving}
        disabled={!isOnline || !isPreviewCurrent || weekCount === 0}
        onPress={onSave}
      />
    </ActionFooter>
  );
}
