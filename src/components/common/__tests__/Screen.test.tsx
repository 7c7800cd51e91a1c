import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ToastProvider } from '../../../contexts';
import { Screen } from '../Screen';

test('a screen without controls accepts keyboard focus for scrolling', () => {
  render(
    <NavigationContainer>
      <Screen />
    </NavigationContainer>,
    { wrapper: ToastProvider },
  );

  expect(screen.UNSAFE_getByType(ScrollView).props.tabIndex).toBe(0);
});
