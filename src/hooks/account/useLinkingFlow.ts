import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices, useToast } from '../../contexts';
import type { LinkingState } from '../../services';
import type { RootStackScreenProps } from '../../types';
import { useAccount, useLinkingState } from '../data';

type ConnectNavigation =
  RootStackScreenProps<'ConnectMarketplace'>['navigation'];

interface LinkingFlow extends LinkingState {
  username: string | undefined;
  isReconnecting: boolean;
  linkAccount: () => void;
  retrySync: () => void;
  openWatchlist: () => void;
}

export function useLinkingFlow(navigation: ConnectNavigation): LinkingFlow {
  const { marketplace } = useServices();
  const { showToast } = useToast();
  const { status, errorMessage } = useLinkingState();
  const link = useAccount().data?.marketplaceLink;
  const isReconnecting = navigation.getState().routes[0]?.name === 'Tabs';
  const isLinkedHere = status === 'linked' && Boolean(link);
  const isLinkedOnOtherDevice = status === 'idle' && link?.status === 'active';
  const isFinished = isLinkedHere || isLinkedOnOtherDevice;

  const openWatchlist = useCallback(() => {
    marketplace.resetLinking();
    navigation.popTo('Tabs', { screen: 'Watchlist' });
  }, [marketplace, navigation]);

  useEffect(() => {
    if (isFinished) {
      openWatchlist();
    }
  }, [isFinished, openWatchlist]);

  useEffect(() => {
    return () => marketplace.resetLinking();
  }, [marketplace]);

  usePreventRemove(status === 'linking' || status === 'syncing', () =>
    showToast({ message: 'Almost done. Just a moment.' }),
  );

  return {
    status,
    errorMessage,
    username: link?.username,
    isReconnecting,
    linkAccount: marketplace.linkAccount,
    retrySync: marketplace.runFirstSync,
    openWatchlist,
  };
}
