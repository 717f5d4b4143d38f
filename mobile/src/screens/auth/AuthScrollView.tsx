import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../store/palette';

/** Space between the focused field and the keyboard for one more field and the submit button. */
const KEYBOARD_OFFSET = 160;

export function AuthScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scrollView: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
