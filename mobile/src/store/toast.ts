import { createContext, useContext } from 'react';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger';
}

export interface Toast {
  showSuccess: (text: string) => void;
  showError: (text: string) => void;
}

export const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  const toast = useContext(ToastContext);
  if (!toast) throw new Error('useToast requires a ToastProvider ancestor');
  return toast;
}
