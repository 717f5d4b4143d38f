import { useTranslation } from 'react-i18next';
import type { ConfirmationOptions } from '../gateways/DialogGateway';
import { useGateways } from '../store/gateways';

type Options = Omit<ConfirmationOptions, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that asks a question in the system dialog. */
export function useConfirmation(): (options: Options) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialog } = useGateways();
  return (options) => dialog.requestConfirmation({ cancelLabel: t('common.cancel'), ...options });
}
