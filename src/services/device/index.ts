export { createDeviceRegistration } from './deviceRegistration';
export {
  createLiveActivities,
  type LiveActivityDependencies,
} from './liveActivities';
export {
  createRegionalSettingsTracker,
  type RegionalSettingsTracker,
} from './regionalSettings';
export { createSystemDisplays, type SystemDisplays } from './systemDisplays';
export { buildWidgetSnapshot, convertToDeviceSeconds } from './widgetSnapshot';
