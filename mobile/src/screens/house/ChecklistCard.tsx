import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { CheckIcon } from '../../components/CheckIcon';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useChecklist } from '../../hooks/useChecklist';
import { toggleItem } from '../../lib/arrays';
import { parseChecklist } from '../../lib/checklist';
import { playSelectionHaptic } from '../../lib/haptics';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { ChecklistSectionName } from './houseSections';

interface ChecklistCardProps {
  property: Property;
  name: ChecklistSectionName;
}

export function ChecklistCard({ property, name }: ChecklistCardProps): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist(property.id, name);
  const blocks = parseChecklist(property[name] ?? '');
  const itemIds = blocks.filter(({ kind }) => kind === 'item').map(({ id }) => id);
  // The stored ids can include lines that have since been edited or removed.
  const checkedIds = checklist.checkedIds.filter((id) => itemIds.includes(id));

  function toggleChecked(itemId: string): void {
    playSelectionHaptic();
    checklist.saveCheckedIds(toggleItem(checkedIds, itemId));
  }

  return (
    <RowGroup>
      <View style={styles.blocks}>
        {blocks.map(({ kind, id, text }) =>
          kind === 'item' ? (
            <ChecklistItem
              key={id}
              text={text}
              isChecked={checkedIds.includes(id)}
              onToggle={() => toggleChecked(id)}
            />
          ) : (
            <Text key={id} selectable style={styles.paragraph}>
              {text}
            </Text>
          ),
        )}
      </View>
      {itemIds.length > 0 && (
        <View style={styles.footer}>
          <Text
            variant="caption"
            weight="medium"
            color={checkedIds.length === itemIds.length ? 'success' : 'textSecondary'}
            style={styles.label}
          >
            {t('house.checklist.progress', {
              checkedCount: checkedIds.length,
              itemCount: itemIds.length,
            })}
          </Text>
          {checkedIds.length > 0 && (
            <TextButton
              label={t('house.checklist.clear')}
              onPress={() => checklist.saveCheckedIds([])}
            />
          )}
        </View>
      )}
    </RowGroup>
  );
}

interface ChecklistItemProps {
  text: string;
  isChecked: boolean;
  onToggle: () => void;
}

function ChecklistItem({ text, isChecked, onToggle }: ChecklistItemProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={text}
      onPress={onToggle}
      // A long press selects the text. Without a handler it would also count as a press.
      onLongPress={() => undefined}
      style={styles.item}
    >
      <CheckIcon checked={isChecked} checkedColor="success" />
      <Text selectable color={isChecked ? 'textSecondary' : 'text'} style={styles.label}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  blocks: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  paragraph: { paddingVertical: spacing.sm },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
