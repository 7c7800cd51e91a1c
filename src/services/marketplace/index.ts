export {
  createMarketplaceLinking,
  type LinkingState,
  type LinkingStatus,
} from './linking';
export {
  createSync,
  type Sync,
  type SyncReason,
  type SyncResult,
} from './sync';
