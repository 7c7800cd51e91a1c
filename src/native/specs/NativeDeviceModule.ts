import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isFirebaseConfigured(): boolean;

  /** Takes a `WidgetSnapshot`. */
  writeWidgetSnapshot(snapshotJson: string): Promise<void>;
  clearWidgetSnapshot(): Promise<void>;

  /** Resolves to a `LiveActivityState`. */
  getActivityStateJson(): Promise<string>;
  /** Takes a `LiveActivityContent`. Resolves to false when the OS refuses. */
  startActivity(contentJson: string): Promise<boolean>;
  updateActivity(contentJson: string): Promise<void>;
  endActivity(watchItemId: string): Promise<void>;
  clearActivityDismissal(watchItemId: string): Promise<void>;

  // The members below serve APNs and the scene life cycle, and do nothing on Android.

  /** Starts `onActivityStateChange` events. */
  observeActivityState(): void;
  readonly onActivityStateChange: CodegenTypes.EventEmitter<void>;

  /** The link that connected the scene, which `Linking.getInitialURL` does not report. */
  getSceneUrl(): Promise<string | null>;

  /** Resolves to a `PushRegistration`, or to "null" when the device has no token. */
  requestPushRegistrationJson(): Promise<string>;
  setPushAccepted(isAccepted: boolean): Promise<void>;

  /**
   * The app and the notification extension share one record per alert.
   * Both `record` methods resolve to false when either has already shown `alertId`.
   */
  recordScheduledAlert(
    alertId: string,
    triggerTimeMs: number,
  ): Promise<boolean>;
  recordDisplayedAlert(alertId: string): Promise<boolean>;
  deleteAlertRecords(alertIds: string[]): Promise<void>;
}

export const NativeDeviceModule =
  TurboModuleRegistry.getEnforcing<Spec>('DeviceModule');
