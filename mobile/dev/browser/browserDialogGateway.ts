import type { ConfirmationOptions, DialogGateway } from '../../src/gateways/DialogGateway';

const CONFIRM_VALUE = 'confirm';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function createDialog(options: ConfirmationOptions): HTMLDialogElement {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('button', { textContent: options.cancelLabel }),
    createElement('button', {
      textContent: options.confirmLabel,
      value: CONFIRM_VALUE,
      className: options.destructive ? 'destructive' : '',
    }),
  );

  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: options.title });
  dialog.append(createElement('h2', { textContent: options.title }));
  if (options.message) dialog.append(createElement('p', { textContent: options.message }));
  dialog.append(form);
  return dialog;
}

/** Shows a DOM dialog, since react-native-web does not implement Alert. */
export const browserDialogGateway: DialogGateway = {
  requestConfirmation(options) {
    const dialog = document.body.appendChild(createDialog(options));
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === CONFIRM_VALUE);
      });
    });
  },
};
