import axios from 'axios';
import type { AlertContent } from '../../src/services';
import type { FakePushGateway } from '../standIns';

const POLL_INTERVAL_MS = 500;

async function fetchPushes(
  apiUrl: string,
  pushToken: string,
): Promise<AlertContent[]> {
  try {
    const response = await axios.get<{ deliveries: AlertContent[] }>(
      `${apiUrl}/dev/push/deliveries`,
      { params: { pushToken } },
    );
    return response.data.deliveries;
  } catch {
    // An offline phone receives no push.
    return [];
  }
}

/** Acts as the phone's OS: receives the development server's pushes and fires local triggers. */
export function startAlertDelivery(
  pushGateway: FakePushGateway,
  apiUrl: string,
): void {
  setInterval(async () => {
    if (pushGateway.registeredToken) {
      const pushes = await fetchPushes(apiUrl, pushGateway.registeredToken);
      pushes.forEach(push => pushGateway.deliverPush(push));
    }
    await pushGateway.fireDueAlerts();
  }, POLL_INTERVAL_MS);
}
