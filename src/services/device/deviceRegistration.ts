import type { ApiSchemas } from '../../types';
import { coalesceCalls } from '../../utils';
import type { Adapters } from '../adapters';
import { ignoreApiError, type Api, type Credentials } from '../api';
import type { ErrorReporter } from '../runtime';
import type { SessionState } from '../session';

type DeviceReport = ApiSchemas['DeviceUpdateRequest'];

interface Dependencies {
  adapters: Adapters;
  api: Api;
  credentials: Credentials;
  reportError: ErrorReporter;
  sessionState: SessionState;
  onPushTokenChange: () => Promise<void>;
}

/** Reports this phone's push tokens and live activities to the server when they change. */
export function createDeviceRegistration({
  adapters: { config, liveActivityController, pushGateway },
  api,
  credentials,
  reportError,
  sessionState,
  onPushTokenChange,
}: Dependencies) {
  let lastReport: DeviceReport | null = null;

  async function buildReport(): Promise<DeviceReport> {
    const pushRegistration = await pushGateway.requestPushToken();
    const activityState = await liveActivityController.getState();
    return {
      platform: config.platform,
      pushToken: pushRegistration?.token ?? null,
      pushEnvironment: pushRegistration?.environment,
      liveActivityStartToken: activityState.startToken,
      runningActivities: activityState.runningActivities,
      dismissedItemIds: activityState.dismissedItemIds,
    };
  }

  async function sendChangedReport(): Promise<void> {
    const sessionSignal = credentials.getSessionSignal();
    const report = await buildReport();
    if (
      sessionSignal.aborted ||
      JSON.stringify(report) === JSON.stringify(lastReport)
    ) {
      return;
    }

    await api.device.updateDevice(report);
    if (report.pushToken) {
      await pushGateway.register(report.pushToken);
    }
    const previousPushToken = lastReport?.pushToken ?? null;
    lastReport = report;
    if (report.pushToken !== previousPushToken) {
      await onPushTokenChange();
    }
  }

  /** Never rejects. A report that failed is sent again by the next call. */
  const registerDevice = coalesceCalls(async () => {
    if (sessionState.isSignedIn()) {
      await sendChangedReport().catch(ignoreApiError).catch(reportError);
    }
  });

  sessionState.statusStore.subscribe(() => {
    lastReport = null;
  });

  return { registerDevice };
}
