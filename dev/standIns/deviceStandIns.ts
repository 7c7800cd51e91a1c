import type {
  AuthBrowser,
  BackgroundScheduler,
  CrashReporter,
  Haptics,
  ImagePicker,
  LinkHandler,
  NetworkMonitor,
  PickedImage,
  RegionalSettingsReader,
  TokenStore,
  WidgetSnapshot,
  WidgetStore,
} from '../../src/services';
import type { RegionalSettings } from '../../src/types';
import { Emitter } from './Emitter';

export class FakeAuthBrowser implements AuthBrowser {
  /** Null acts as a user who closes the browser. */
  resultUrl: string | null =
    'goingtwice://marketplace?code=authorization-code&state=authorization-state';
  openedUrls: string[] = [];

  async openAuthorization(authorizationUrl: string) {
    this.openedUrls.push(authorizationUrl);
    return this.resultUrl;
  }
}

export class FakeBackgroundScheduler implements BackgroundScheduler {
  readonly events = new Emitter();

  registerPeriodicTask(task: () => Promise<void>) {
    this.events.addListener(task);
  }

  runTask(): Promise<void> {
    return this.events.emit();
  }
}

export class FakeCrashReporter implements CrashReporter {
  errors: Error[] = [];

  recordError(error: Error) {
    this.errors.push(error);
  }
}

export class FakeHaptics implements Haptics {
  impactCount = 0;

  triggerImpact() {
    this.impactCount += 1;
  }
}

export class FakeImagePicker implements ImagePicker {
  /** Null acts as a user who cancels. */
  image: PickedImage | null = null;

  async pickImage() {
    return this.image;
  }
}

export class FakeLinkHandler implements LinkHandler {
  canOpenUrls = true;
  openedUrls: string[] = [];
  readonly events = new Emitter<string>();

  async openExternalUrl(url: string) {
    if (!this.canOpenUrls) {
      throw new Error(`No app can open ${url}`);
    }
    this.openedUrls.push(url);
  }

  subscribeToDeepLinks(listener: (url: string) => void) {
    return this.events.addListener(listener);
  }

  openDeepLink(url: string): Promise<void> {
    return this.events.emitOrQueue(url);
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  readonly events = new Emitter<boolean>();

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.events.addListener(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.events.emit(isConnected);
  }
}

export class FakeRegionalSettingsReader implements RegionalSettingsReader {
  settings: RegionalSettings = {
    locale: 'en-US',
    timeZone: 'America/Chicago',
    uses24HourClock: false,
  };

  getRegionalSettings() {
    return { ...this.settings };
  }
}

export class FakeTokenStore implements TokenStore {
  token: string | null = null;
  signedOutTokens: string[] = [];

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async clearToken() {
    this.token = null;
  }

  async readSignedOutTokens() {
    return this.signedOutTokens;
  }

  async writeSignedOutTokens(tokens: string[]) {
    this.signedOutTokens = tokens;
  }
}

export class FakeWidgetStore implements WidgetStore {
  snapshot: WidgetSnapshot | null = null;

  async writeSnapshot(snapshot: WidgetSnapshot) {
    this.snapshot = snapshot;
  }

  async clearSnapshot() {
    this.snapshot = null;
  }
}
