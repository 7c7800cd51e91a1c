import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('triggerImpact plays a light impact', () => {
  haptics.triggerImpact();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});
