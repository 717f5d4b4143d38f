import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ImportResult, Property } from '../../api/generated';
import { ActionFooter } from '../../components/ActionFooter';
import { Banner } from '../../components/Banner';
import { IconDisc } from '../../components/IconDisc';
import { ModalSheet } from '../../components/ModalSheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import type { LocalFile } from '../../gateways/UploadGateway';
import type { ImportMutation } from '../../hooks/imports';
import { playSuccessHaptic } from '../../lib/haptics';
import { haveSameStatuses } from '../../lib/importResult';
import { spacing } from '../../theme';
import { ImportActions } from './ImportActions';
import { ImportCounts } from './ImportCounts';
import { ImportEventList } from './ImportEventList';

interface ImportSheetProps {
  property: Property;
  file: LocalFile;
  preview: ImportResult;
  commit: ImportMutation;
  onClose: () => void;
}

/** Shows `preview`, and once `commit` succeeds, what was actually saved. */
export function ImportSheet({
  property,
  file,
  preview,
  commit,
  onClose,
}: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const result = commit.data ?? preview;
  const { events, ...counts } = result;
  const title = commit.isSuccess
    ? t('import.done', { count: result.newCount })
    : t('import.title', { file: file.name });

  function announceResult({ newCount }: ImportResult): void {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t('import.done', { count: newCount }));
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <Text variant="callout" color="textSecondary">
        {t('import.summary', counts)}
      </Text>
      <ImportCounts result={result} />
      {preview.newCount === 0 && (
        <Banner icon="information-circle-outline" tone="accent">
          {t(events.length === 0 ? 'import.noEvents' : 'import.nothingNew')}
        </Banner>
      )}
      {!haveSameStatuses(preview, result) && (
        <Banner icon="alert-circle-outline" tone="warning">
          {t('import.differsFromPreview')}
        </Banner>
      )}
    </View>
  );

  return (
    <ModalSheet fullHeight label={title} onClose={onClose}>
      <View style={styles.header}>
        <SheetHeader
          leading={commit.isSuccess && <IconDisc icon="checkmark" tone="success" size={32} />}
          title={title}
          titleLineCount={2}
          onClose={onClose}
        />
      </View>
      <ImportEventList
        // A new key scrolls the result to the top.
        key={title}
        events={events}
        property={property}
        isCommitted={commit.isSuccess}
        header={listHeader}
        onLeave={onClose}
      />
      <ActionFooter>
        <ImportActions
          commit={commit}
          hasNewEvents={preview.newCount > 0}
          onImport={() => commit.mutate(file, { onSuccess: announceResult })}
          onClose={onClose}
        />
      </ActionFooter>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  listHeader: { gap: spacing.md },
});
