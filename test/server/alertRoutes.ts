import { createAlert } from '../factories';
import type { RouteHandlers } from './routeTypes';

export const alertRoutes: RouteHandlers = {
  'GET /prefs': data => data.prefs,

  'PUT /prefs': (data, { body: { editedAt: _, ...changes } }) => {
    data.prefs = { ...data.prefs, ...changes };
    return data.prefs;
  },

  'GET /alerts': (data, { query }) => ({
    alerts: data.alerts.filter(alert => query.status?.includes(alert.status) ?? true),
  }),

  'GET /alerts/local-schedule': data => ({
    alerts: data.localAlerts,
    isPushEnabled: data.isPushEnabled,
  }),

  'POST /alerts/test': (data, { receivedAt }) => {
    const alert = createAlert({
      watchItemId: null,
      kind: 'test',
      offsetMinutes: null,
      status: 'sent',
      fireAt: receivedAt,
      sentAt: receivedAt,
      title: 'Test alert',
      body: 'Alerts work on this phone.',
    });
    data.alerts = [alert, ...data.alerts];
    return alert;
  },

  'GET /live-activities': data => ({ items: data.liveActivities }),

  'PUT /device': () => {},
};
