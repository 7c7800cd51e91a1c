import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './time';

/** Presses the last match, which is the dialog's button when a row behind it has the same name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getAllByText(name).at(-1)!);
  await advanceTime();
}
