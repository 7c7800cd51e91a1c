export { subscribeToAlertEvents } from './alertEvents';
export {
  SILENT_CHANNEL,
  createChannels,
  isAlertChannel,
  isCountdownChannelBlocked,
  selectChannel,
} from './channels';
export { buildGroupSummary, buildNotification } from './notification';
export { updateNotificationTray } from './notificationTray';
export {
  canScheduleExactAlarms,
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from './permissions';
export { createPushGateway } from './pushGateway';
export { buildTrigger } from './trigger';
