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

  /** Removes and returns the oldest message. */
  function dequeueNotice(): string | undefined {
    const [message, ...messages] = store.getState().messages;
    store.setState({ messages });
    return message;
  }

  return { store, publishNotice, dequeueNotice };
}
