import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CheckIcon } from '../../components/CheckIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RotationMember } from '../../lib/rotation';
import { spacing } from '../../theme';

interface ParticipantRowProps extends PropsWithChildren {
  member: RotationMember;
  isIncluded: boolean;
  onToggle: () => void;
}

/** `children` are buttons beside the row's checkbox. */
export function ParticipantRow({
  member,
  isIncluded,
  onToggle,
  children,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={isIncluded} onPress={onToggle} style={styles.toggle}>
        <CheckIcon checked={isIncluded} />
        <Avatar name={member.displayName} colorIndex={member.colorIndex} size={32} />
        <View style={styles.labels}>
          <Text weight="medium" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('common.nightCount', { count: member.recentNightCount })}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, paddingLeft: spacing.xs },
});
