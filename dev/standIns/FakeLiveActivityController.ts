import type {
  LiveActivityContent,
  LiveActivityController,
} from '../../src/services';
import { Emitter } from './Emitter';

export class FakeLiveActivityController implements LiveActivityController {
  /** The number of activities above which the OS refuses a start. */
  activityLimit = 5;
  activities: LiveActivityContent[] = [];
  dismissedItemIds: string[] = [];
  startToken: string | null = null;

  readonly events = new Emitter();

  async getState() {
    return {
      startToken: this.startToken,
      runningActivities: this.activities.map(({ watchItemId }) => ({
        watchItemId,
        pushToken: null,
      })),
      dismissedItemIds: this.dismissedItemIds,
    };
  }

  subscribeToState(listener: () => void) {
    return this.events.addListener(listener);
  }

  async startActivity(
    content: LiveActivityContent,
  ): Promise<'started' | 'refused'> {
    if (this.activities.length >= this.activityLimit) {
      return 'refused';
    }
    this.activities = [...this.activities, content];
    return 'started';
  }

  async updateActivity(content: LiveActivityContent) {
    this.activities = this.activities.map(activity =>
      activity.watchItemId === content.watchItemId ? content : activity,
    );
  }

  async endActivity(watchItemId: string) {
    this.activities = this.activities.filter(
      activity => activity.watchItemId !== watchItemId,
    );
  }

  async clearDismissal(watchItemId: string) {
    this.dismissedItemIds = this.dismissedItemIds.filter(
      itemId => itemId !== watchItemId,
    );
  }

  /** Acts as the user who removes an activity from the lock screen. */
  async dismissActivity(watchItemId: string): Promise<void> {
    this.dismissedItemIds = [...this.dismissedItemIds, watchItemId];
    await this.endActivity(watchItemId);
    await this.events.emit();
  }
}
