import type {
  Account,
  AlertPrefs,
  LiveActivity,
  LocalScheduleEntry,
  ScheduledAlert,
  WatchItem,
} from '../../src/types';
import { createAccount, createAlertPrefs, TEST_LOGIN } from '../factories';

/** The rows of the in-memory server's one user. Lists are served in the order given. */
export interface ServerData {
  /** Null once the account is deleted. */
  account: Account | null;
  password: string;
  resetCode: string;
  sessionTokens: string[];
  items: WatchItem[];
  endedItems: WatchItem[];
  /** When not null, `POST /sync` copies it to `items`. */
  marketplaceItems: WatchItem[] | null;
  prefs: AlertPrefs;
  alerts: ScheduledAlert[];
  localAlerts: LocalScheduleEntry[];
  isPushEnabled: boolean;
  liveActivities: LiveActivity[];
}

export function createServerData(overrides: Partial<ServerData> = {}): ServerData {
  return {
    account: createAccount(),
    password: TEST_LOGIN.password,
    resetCode: '123456',
    sessionTokens: [],
    items: [],
    endedItems: [],
    marketplaceItems: null,
    prefs: createAlertPrefs(),
    alerts: [],
    localAlerts: [],
    isPushEnabled: false,
    liveActivities: [],
    ...overrides,
  };
}
