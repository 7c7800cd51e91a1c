export { useAlertToggles } from './useAlertToggles';
export { useCountdown } from './useCountdown';
export { useHardwareBack } from './useHardwareBack';
export { useItemSelection } from './useItemSelection';
export { useOpenItem } from './useOpenItem';
export { useOpenListing } from './useOpenListing';
export { useWatchItem } from './useWatchItem';
export { useWatchlistResults } from './useWatchlistResults';
