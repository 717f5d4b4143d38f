import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Member } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { playSelectionHaptic } from '../../lib/haptics';
import { moveUserToFront } from '../../lib/members';
import { getFirstName } from '../../lib/people';
import { createStyles } from '../../store/palette';
import { useCurrentUser } from '../../store/session';
import { radii, spacing } from '../../theme';

interface GuestPickerProps {
  members: Member[];
  email: string | null;
  onChange: (email: string) => void;
}

export function GuestPicker({ members, email, onChange }: GuestPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const orderedMembers = moveUserToFront(members, userId);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('stays.guestSection')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {orderedMembers.map((member) => {
        const isSelected = member.email === email?.trim().toLowerCase();
        return (
          <Touchable
            key={member.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={member.displayName}
            onPress={() => {
              playSelectionHaptic();
              onChange(member.email);
            }}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Avatar name={member.displayName} colorIndex={member.colorIndex} size={52} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {member.userId === userId ? t('stays.you') : getFirstName(member.displayName)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  option: { width: 70, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
