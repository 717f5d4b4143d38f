import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

type Name = string | RegExp;

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(name: Name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Waits until the text field is shown, then replaces its text. */
export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the radio button is shown and enabled, then presses it. */
export async function selectOption(name: Name) {
  fireEvent.press(await screen.findByRole('radio', { name, disabled: false }));
}

export async function toggleCheckbox(name: Name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function setSwitch(label: Name, value: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Fires the native events of a swipe in a pager whose pages are as wide as the window. */
export async function swipeToPage(testId: string, pageIndex: number, pageCount: number) {
  const pager = await screen.findByTestId(testId);
  const { width, height } = Dimensions.get('window');
  const contentSize = { width: width * pageCount, height };
  fireEvent(pager, 'contentSizeChange', contentSize.width, height);
  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: pageIndex * width, y: 0 },
      contentSize,
      layoutMeasurement: { width, height },
    },
  });
}
