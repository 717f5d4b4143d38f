import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, ElevationContext } from '../store/palette';
import { radii, spacing } from '../theme';

export interface SheetPanelProps extends PropsWithChildren {
  onClose: () => void;
  /** Dims and blocks the screen behind the sheet. */
  backdrop?: boolean;
  /** Fills the screen's height instead of fitting the content, for long lists. */
  fullHeight?: boolean;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** A sheet over its parent view. It opens on mount, and a downward swipe calls `onClose`. */
export function SheetPanel({
  onClose,
  backdrop,
  fullHeight,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      // The library's defaults merge the whole sheet into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.xl}
      onClose={onClose}
      backdropComponent={backdrop ? SheetBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <ElevationContext value>{children}</ElevationContext>
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />
    </View>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.blockedStripe,
  },
}));
