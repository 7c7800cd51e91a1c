import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLinkingState, useRequestedItem } from '../hooks/data';

/** Opens the screen for an alert press or a deep link, including one that launched the app. */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const { requestedItemId, clearRequestedItem } = useRequestedItem();
  const isLinking = useLinkingState().status !== 'idle';

  useEffect(() => {
    if (requestedItemId !== null) {
      navigation.navigate('ItemDetail', { itemId: requestedItemId });
      clearRequestedItem();
    }
  }, [navigation, requestedItemId, clearRequestedItem]);

  useEffect(() => {
    if (isLinking) {
      navigation.navigate('ConnectMarketplace');
    }
  }, [navigation, isLinking]);
}
