import notifee, { AndroidImportance } from '@notifee/react-native';
import type { AndroidChannel } from '@notifee/react-native';
import type { AlertContent } from '../../services/adapters';

// Android keeps a channel's importance and sound once it exists: changing either requires a new id.
const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'countdown-alerts',
  name: 'Countdown alerts',
  description: 'Reminders before an auction ends',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const PRICE_CHANNEL: AndroidChannel = {
  id: 'price-alerts',
  name: 'Price alerts',
  description: 'An item is at your target price, or you were outbid',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ACCOUNT_CHANNEL: AndroidChannel = {
  id: 'account-alerts',
  name: 'eBay connection',
  description: 'Your eBay account needs to be reconnected',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
export const SILENT_CHANNEL: AndroidChannel = {
  id: 'silent-alerts',
  name: 'Grouped alerts',
  description: 'The rest of a run of back-to-back endings, without sound',
  importance: AndroidImportance.LOW,
  vibration: false,
};

const ALERT_CHANNELS = [
  COUNTDOWN_CHANNEL,
  PRICE_CHANNEL,
  ACCOUNT_CHANNEL,
  SILENT_CHANNEL,
];

const CHANNELS_BY_KIND: Record<AlertContent['kind'], AndroidChannel> = {
  countdown: COUNTDOWN_CHANNEL,
  test: COUNTDOWN_CHANNEL,
  target: PRICE_CHANNEL,
  outbid: PRICE_CHANNEL,
  reconnect: ACCOUNT_CHANNEL,
};

export function createChannels(): Promise<void> {
  return notifee.createChannels(ALERT_CHANNELS);
}

export function selectChannel(alert: AlertContent): AndroidChannel {
  return alert.isSilent ? SILENT_CHANNEL : CHANNELS_BY_KIND[alert.kind];
}

export function isAlertChannel(channelId: string | undefined): boolean {
  return ALERT_CHANNELS.some(channel => channel.id === channelId);
}

export function isCountdownChannelBlocked(): Promise<boolean> {
  return notifee.isChannelBlocked(COUNTDOWN_CHANNEL.id);
}
