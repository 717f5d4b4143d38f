import {
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '../lib/haptics';
import { PaletteContext } from '../store/palette';
import { ToastContext, type Toast, type ToastMessage } from '../store/toast';
import { ToastOverlay } from './ToastOverlay';

const DURATION_MS: Record<ToastMessage['tone'], number> = { success: 2500, danger: 6000 };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  // In the screen's own palette, a toast looks like one of its buttons.
  const inversePaletteName = useContext(PaletteContext) === 'light' ? 'dark' : 'light';

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DURATION_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  const toast = useMemo<Toast>(
    () => ({
      showSuccess: (text) => {
        playSuccessHaptic();
        setMessage({ text, tone: 'success' });
      },
      showError: (text) => setMessage({ text, tone: 'danger' }),
    }),
    [],
  );

  return (
    <ToastContext value={toast}>
      {children}
      <PaletteContext value={inversePaletteName}>
        {message && <ToastOverlay {...message} />}
      </PaletteContext>
    </ToastContext>
  );
}
