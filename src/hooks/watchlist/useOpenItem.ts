import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenItem(): (itemId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    itemId => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
}
