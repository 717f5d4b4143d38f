import type { PropsWithChildren, ReactElement, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';

export interface ScreenProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** The scrolling body of a screen that has a navigation header. */
export function Screen({ onRefresh, scrollViewRef, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      <OfflineBanner />
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
