import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../store/session';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

export function PropertyListHeader({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.avatarButton}
        >
          <Avatar name={user.displayName} colorIndex={0} size={36} />
        </Touchable>
        <IconButton
          icon="add"
          variant="accent"
          label={t('properties.add.title')}
          disabled={!isOnline}
          onPress={onAdd}
        />
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {t('properties.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.xs },
  avatarButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
