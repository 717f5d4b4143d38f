import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useAccountDeletionPreviewQuery } from '../../hooks/account';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { BlockingProperties } from './BlockingProperties';
import { DeleteAccountConfirmation } from './DeleteAccountConfirmation';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen>
      <DeletionPreview />
    </Screen>
  );
}

function DeletionPreview(): ReactElement {
  const previewQuery = useAccountDeletionPreviewQuery();
  useRefetchOnFocus(previewQuery.refetch);
  // After a failed refetch the previous data could omit a property that would be deleted.
  if (!previewQuery.isSuccess) return <QueryFallback query={previewQuery} />;

  const { blockingProperties, deletedProperties } = previewQuery.data;
  if (blockingProperties.length > 0) return <BlockingProperties properties={blockingProperties} />;
  return <DeleteAccountConfirmation deletedProperties={deletedProperties} />;
}
