import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../services/adapters';

export const haptics: Haptics = {
  triggerImpact: () => HapticFeedback.trigger('impactLight'),
};
