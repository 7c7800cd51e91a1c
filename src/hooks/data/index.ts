export { useAccount } from './useAccount';
export { useAlertPermissions } from './useAlertPermissions';
export { useAlertPrefs } from './useAlertPrefs';
export { useAlerts } from './useAlerts';
export { useClockSelector } from './useClockSelector';
export {
  useConnectionStatus,
  type ConnectionStatus,
} from './useConnectionStatus';
export { useEndedItems } from './useEndedItems';
export { useLinkingState } from './useLinkingState';
export { useRegionalSettings } from './useRegionalSettings';
export { useRequestedItem } from './useRequestedItem';
export { useServerData, type ServerData } from './useServerData';
export { useSessionStatus } from './useSessionStatus';
export { useWatchlist } from './useWatchlist';
