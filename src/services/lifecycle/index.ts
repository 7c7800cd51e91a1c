export { handleAlertDelivery } from './alertDelivery';
export { subscribeToAppLifecycle } from './appLifecycle';
export { subscribeToDeviceEvents } from './deviceEvents';
