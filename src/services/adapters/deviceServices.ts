import type { RegionalSettings } from '../../types';
import type { Unsubscribe } from './unsubscribe';

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: 'ios' | 'android';
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of the sessions that have ended on this phone, but not yet on the server. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

export interface AuthBrowser {
  /** Resolves to the URL that returned to the app, or to null when the user closed the browser. */
  openAuthorization(authorizationUrl: string): Promise<string | null>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and then on each change. */
  subscribeToConnectivity(
    listener: (isConnected: boolean) => void,
  ): Unsubscribe;
}

export interface LinkHandler {
  /** Rejects when no app can open `url`. */
  openExternalUrl(url: string): Promise<void>;
  /** Calls `listener` with the link that launched the app, and then with each later one. */
  subscribeToDeepLinks(listener: (url: string) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Runs `task` about every 15 minutes, also with no UI mounted. */
  registerPeriodicTask(task: () => Promise<void>): void;
}

export interface CrashReporter {
  /** Takes a result of `sanitizeError`. */
  recordError(error: Error): void;
}

export interface RegionalSettingsReader {
  getRegionalSettings(): RegionalSettings;
}

export interface Haptics {
  triggerImpact(): void;
}

/** Has the shape that `FormData.append` takes for a file. */
export interface PickedImage {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
  /** In bytes. */
  size: number;
}

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

/** A modal time picker that is open while it is mounted. Times are "HH:MM". */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
