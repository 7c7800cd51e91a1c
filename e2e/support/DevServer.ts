import { expect, type APIRequestContext } from '@playwright/test';
import { DAY_MS, SECOND_MS } from '../../src/utils/durations';

// 8 PM in Chicago, or 9 PM during daylight saving time.
const EVENING_UTC_HOUR = 2;

interface MailMessage {
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  /** Data URLs. */
  attachments: string[];
}

/** The development server's clock and mail sink. The clock also runs by itself. */
export class DevServer {
  constructor(private readonly api: APIRequestContext) {}

  /** Returns the new time. */
  async advanceClock(durationMs: number): Promise<number> {
    const response = await this.api.post('/dev/clock/advance', {
      data: { seconds: durationMs / SECOND_MS },
    });
    return Date.parse((await response.json()).currentTime);
  }

  getCurrentTimeMs() {
    return this.advanceClock(0);
  }

  async advanceClockTo(timeMs: number) {
    const currentTimeMs = await this.getCurrentTimeMs();
    await this.advanceClock(Math.max(0, timeMs - currentTimeMs));
  }

  async advanceClockToNextEvening() {
    const nextDay = new Date((await this.getCurrentTimeMs()) + DAY_MS);
    await this.advanceClockTo(nextDay.setUTCHours(EVENING_UTC_HOUR, 0, 0, 0));
  }

  /** Waits for a message whose To or Reply-To is `email`. */
  async waitForMail(email: string): Promise<MailMessage> {
    await expect.poll(() => this.findMail(email)).toBeDefined();
    return this.findMail(email);
  }

  async waitForResetCode(email: string): Promise<string> {
    const { text } = await this.waitForMail(email);
    return /\d{6}/.exec(text)![0];
  }

  private async findMail(email: string) {
    const response = await this.api.get('/dev/mail/messages');
    return (await response.json()).messages.find(
      ({ to, replyTo }: MailMessage) => to === email || replyTo === email,
    );
  }
}
