import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportEvent, Property } from '../../api/generated';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { groupImportEvents, type ImportGroup } from '../../lib/importResult';
import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';
import { ImportEventRow } from './ImportEventRow';

interface ImportEventListProps {
  events: ImportEvent[];
  property: Property;
  isCommitted: boolean;
  header: ReactElement;
  onLeave: () => void;
}

/** The list is virtualized, so each row draws its own part of its group's card. */
export function ImportEventList({
  events,
  property,
  isCommitted,
  header,
  onLeave,
}: ImportEventListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = useMemo(() => groupImportEvents(events), [events]);
  const titlePrefix = isCommitted ? 'import.resultGroups' : 'import.previewGroups';
  return (
    <BottomSheetSectionList<ImportEvent, ImportGroup>
      tabIndex={0}
      sections={groups}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.groupTitle}>
          <Section title={t(`${titlePrefix}.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <ImportEventRow event={item} property={property} onLeave={onLeave} />
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  groupTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
