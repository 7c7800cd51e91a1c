import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { ConfirmationDialog } from '../ConfirmationDialog';

function renderDialog({ isLoading = false } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ConfirmationDialog
      isVisible
      icon={Trash}
      title="Delete it?"
      message="This cannot be undone."
      confirmLabel="Delete"
      isLoading={isLoading}
      {...handlers}
    />,
    { wrapper: NavigationContainer },
  );
  return handlers;
}

test.each([
  ['the Android back button', 'requestClose'],
  ['the VoiceOver escape gesture', 'accessibilityEscape'],
])('is cancelled by %s', (_description, eventName) => {
  const { onCancel } = renderDialog();

  fireEvent(screen.getByText('Delete it?'), eventName);

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cannot be cancelled while the action runs', () => {
  const { onCancel } = renderDialog({ isLoading: true });

  fireEvent(screen.getByText('Delete it?'), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
});

test('cannot be confirmed again while the action runs', () => {
  const { onConfirm } = renderDialog({ isLoading: true });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
