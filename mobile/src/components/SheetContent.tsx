import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

type SheetContentProps = PropsWithChildren<Pick<ViewProps, 'onLayout'>>;

/** The body of a sheet. It gives the sheet its height, and scrolls when the screen is too short. */
export function SheetContent({ onLayout, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView>
      <View
        onLayout={onLayout}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
