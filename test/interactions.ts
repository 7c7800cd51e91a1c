import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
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

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('sectioned-list').props;
  act(() => {
    refreshControl.props.onRefresh();
  });
  await advanceTime();
}

/** Returns a function that presses Android's back button. */
export function mockHardwareBack(): () => Promise<void> {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return async () => {
    act(() => {
      [...listeners].reverse().some(listener => listener());
    });
    await advanceTime();
  };
}
