import type { Unsubscribe } from '../../src/services';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => unknown>();
  private launchEvents: Event[] = [];

  addListener(listener: (event: Event) => unknown): Unsubscribe {
    this.listeners.add(listener);
    this.launchEvents.splice(0).forEach(event => listener(event));
    return () => this.listeners.delete(listener);
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }

  /** Resolves when every listener has finished. */
  async emit(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(event)));
  }

  /** Like `emit`, but with no listener the event waits for one, as if it had launched the app. */
  async emitOrQueue(event: Event): Promise<void> {
    if (this.listeners.size === 0) {
      this.launchEvents.push(event);
    }
    await this.emit(event);
  }
}
