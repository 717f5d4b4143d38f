import { act, waitFor } from '@testing-library/react-native';
import type { ConfirmationOptions, DialogGateway } from '../../src/gateways/DialogGateway';

export class FakeDialogGateway implements DialogGateway {
  /** The dialog that awaits an answer. */
  openDialog: ConfirmationOptions | null = null;
  private resolveAnswer?: (isConfirmed: boolean) => void;

  requestConfirmation(options: ConfirmationOptions) {
    this.openDialog = options;
    return new Promise<boolean>((resolve) => {
      this.resolveAnswer = resolve;
    });
  }

  /** Waits for a dialog and returns its texts. */
  findDialog() {
    return waitFor(() => {
      if (!this.openDialog) throw new Error('No confirmation dialog is open');
      return this.openDialog;
    });
  }

  pressConfirm() {
    return this.answerDialog(true);
  }

  pressCancel() {
    return this.answerDialog(false);
  }

  private async answerDialog(isConfirmed: boolean) {
    await this.findDialog();
    this.openDialog = null;
    await act(async () => this.resolveAnswer?.(isConfirmed));
  }
}
