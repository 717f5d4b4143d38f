import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardDialog(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
}

/** While `isEnabled`, closing the screen by button or swipe waits for `confirmExit` to resolve to true. */
export function useExitConfirmation(isEnabled: boolean, confirmExit: () => Promise<boolean>): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data }) => {
    void confirmExit().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  useExitConfirmation(hasUnsavedChanges, useDiscardDialog());
}
