import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../api/failure';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
  skeleton?: ReactElement;
}

/** Shown in place of content whose query has no data: offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.notCachedTitle')}
        message={t('offline.notCachedMessage')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      {isRetryable(query.error) && (
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      )}
    </EmptyState>
  );
}
