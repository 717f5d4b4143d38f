import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ImportProgress } from './ImportProgress';
import { ImportSheet } from './ImportSheet';
import { useImportFlow } from './useImportFlow';

export function ImportSection({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, commit, pickerError, isPicking, isSheetHidden, pickFile, closeSheet } =
    useImportFlow(property.id);

  return (
    <Section title={t('import.section')} hint={isOnline ? undefined : t('import.offline')}>
      {!!pickerError && <InlineError message={pickerError} />}
      {preview.isError && (
        <RequestError error={preview.error} onRetry={() => preview.mutate(preview.variables)} />
      )}
      {preview.isPending && (
        <ImportProgress
          label={t('import.reading', { file: preview.variables.name })}
          progress={preview.progress}
        />
      )}
      {isSheetHidden && <ImportProgress label={t('import.saving')} progress={commit.progress} />}
      {!preview.isPending && !isSheetHidden && (
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="document-text-outline" tone="success" />}
            title={t('import.action')}
            subtitle={t('import.sources')}
            chevron
            disabled={!isOnline || isPicking}
            onPress={() => void pickFile()}
          />
        </RowGroup>
      )}
      {preview.isSuccess && !isSheetHidden && (
        <ImportSheet
          property={property}
          file={preview.variables}
          preview={preview.data}
          commit={commit}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
