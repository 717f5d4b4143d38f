import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyles } from '../store/palette';
import type { ToastMessage } from '../store/toast';
import { radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Keeps the toast above the floating buttons at the bottom of a screen. */
const BOTTOM_OFFSET = 76;

export function ToastOverlay({ text, tone }: ToastMessage): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Text role="status" variant="callout" weight="semibold" style={styles.text}>
          {text}
        </Text>
      </Animated.View>
    </View>
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents modal screens above the app's root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  text: { flexShrink: 1 },
}));
