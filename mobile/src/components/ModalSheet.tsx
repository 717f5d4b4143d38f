import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface ModalSheetProps extends Omit<SheetPanelProps, 'backdrop'> {
  /** Names the dialog for screen readers. */
  label: string;
}

/**
 * A sheet in its own native window, so that it covers headers and modal screens, holds the screen
 * reader's focus and closes with Android's back button. It is open for as long as it is mounted.
 */
export function ModalSheet({ label, ...panelProps }: ModalSheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView>
        <SheetPanel backdrop {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
