import type { ApiSchemas } from '../../types';
import type { Unsubscribe } from './unsubscribe';

export interface LiveActivityContent {
  watchItemId: string;
  title: string;
  priceText: string;
  bidCountText: string;
  /** On the device clock, already corrected for skew. */
  endTimeEpochSeconds: number;
}

export interface LiveActivityState {
  /** The push-to-start token; null on Android. */
  startToken: string | null;
  runningActivities: ApiSchemas['RunningActivity'][];
  /** Items whose activity the user removed. */
  dismissedItemIds: string[];
}

/** Live activities on iOS, ongoing countdown notifications on Android. */
export interface LiveActivityController {
  getState(): Promise<LiveActivityState>;
  /** Calls `listener` when a token changes, a push starts an activity or the user removes one. */
  subscribeToState(listener: () => void): Unsubscribe;
  startActivity(content: LiveActivityContent): Promise<'started' | 'refused'>;
  updateActivity(content: LiveActivityContent): Promise<void>;
  endActivity(watchItemId: string): Promise<void>;
  /** Removes `watchItemId` from `dismissedItemIds`. */
  clearDismissal(watchItemId: string): Promise<void>;
}
