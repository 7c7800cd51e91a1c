import type { Persistence } from '../storage';

/** Applies both to the user's maximum and to a refusal by the OS. */
export const LIMIT_REACHED_NOTICE =
  'Limit reached\nUnpin another item, or check your lock screen settings.';

export type UserNotices = ReturnType<typeof createUserNotices>;

/** Messages for the toast. They are stored, because a background task has no UI to show them. */
export function createUserNotices(persistence: Persistence) {
  const store = persistence.createUserStore<{ messages: string[] }>('notices', {
    messages: [],
  });

  /** A second line in `message` becomes the toast's detail. */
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
