import type {
  LiveActivityController,
  LiveActivityState,
} from '../services/adapters';
import { NativeDeviceModule } from './specs';

export const liveActivityController: LiveActivityController = {
  async getState() {
    const state: LiveActivityState = JSON.parse(
      await NativeDeviceModule.getActivityStateJson(),
    );
    // Swift's JSONEncoder omits nil values, and varies the key order between calls.
    return {
      startToken: state.startToken ?? null,
      runningActivities: state.runningActivities.map(activity => ({
        watchItemId: activity.watchItemId,
        pushToken: activity.pushToken ?? null,
      })),
      dismissedItemIds: state.dismissedItemIds,
    };
  },

  subscribeToState(listener) {
    const subscription = NativeDeviceModule.onActivityStateChange(listener);
    NativeDeviceModule.observeActivityState();
    return () => subscription.remove();
  },

  async startActivity(content) {
    const isStarted = await NativeDeviceModule.startActivity(
      JSON.stringify(content),
    );
    return isStarted ? 'started' : 'refused';
  },

  updateActivity: content =>
    NativeDeviceModule.updateActivity(JSON.stringify(content)),
  endActivity: watchItemId => NativeDeviceModule.endActivity(watchItemId),
  clearDismissal: watchItemId =>
    NativeDeviceModule.clearActivityDismissal(watchItemId),
};
