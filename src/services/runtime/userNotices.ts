import type { Persistence } from '../storage';

export type UserNotices = ReturnType<typeof createUserNotices>;

/** Messages for the toast. They are stored, because a background task has no UI to show them. */
export function createUserNotices(persistence: Persistence) {
  const store = persistence.createUserStore<{ messages: string[] }>('notices', {
    messages: [],
  });

  function publishNotice(message: string): void {
    const { messages } = store.getState();
    if (!messages.includes(message)) {
      store.setState({ messages: [...messages, message] });
    }
  }

  /** Returns the waiting messages and empties the queue. */
  function drainNotices(): string[] {
    const { messages } = store.getState();
    store.setState({ messages: [] });
    return messages;
  }

  return { store, publishNotice, drainNotices };
}
