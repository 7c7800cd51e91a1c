import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, pressButton } from '../../../../test';
import { ToastProvider, useToast, type ToastContent } from '../../../contexts';
import { Screen } from '../Screen';

function Wrapper({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <NavigationContainer>
        <Screen>{children}</Screen>
      </NavigationContainer>
    </ToastProvider>
  );
}

function renderScreen() {
  const { result } = renderHook(useToast, { wrapper: Wrapper });
  return {
    showToast: (toast: ToastContent) =>
      act(async () => result.current.showToast(toast)),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('hides the toast after 4 seconds', async () => {
  const { showToast } = renderScreen();
  await showToast({ message: 'Saved' });

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('gives a second toast its own 4 seconds', async () => {
  const { showToast } = renderScreen();
  await showToast({ message: 'First' });
  await advanceTime(3000);

  await showToast({ message: 'Second' });
  await advanceTime(3999);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('announces the message to screen readers', async () => {
  const { showToast } = renderScreen();

  await showToast({ message: 'Limit reached' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Limit reached',
  );
});

test('announces the detail after the message', async () => {
  const { showToast } = renderScreen();

  await showToast({ message: 'Limit reached', detail: 'Unpin an item.' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Limit reached\nUnpin an item.',
  );
});

test('runs the action on a press', async () => {
  const onPress = jest.fn();
  const { showToast } = renderScreen();
  await showToast({
    message: 'Alerts off',
    action: { label: 'Undo', onPress },
  });

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hides the toast when its action is pressed', async () => {
  const { showToast } = renderScreen();
  await showToast({
    message: 'Alerts off',
    action: { label: 'Undo', onPress: jest.fn() },
  });

  await pressButton('Undo');

  expect(screen.queryByText('Alerts off')).toBeNull();
});
