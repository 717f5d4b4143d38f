import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(name: Name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Waits until the text field is shown, then replaces its text. */
export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
