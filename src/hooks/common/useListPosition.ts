import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * FlashList maintains the position of the visible rows when its data changes. That suits a scrolled
 * list, but at the top, or after `resetKey` changed, it would leave the new first rows out of view.
 */
export function useListPosition<Entry>(resetKey: string | undefined) {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [listKey, setListKey] = useState(0);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  useScrollToTop(listRef);

  // A scrolled list is remounted, because a scroll to the top races with FlashList's correction.
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setListKey(isAtTop ? listKey : listKey + 1);
    setIsAtTop(true);
  }

  // This exempts the next commit from the correction. An effect would run too late.
  if (isAtTop) {
    listRef.current?.prepareForLayoutAnimationRender();
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsAtTop(event.nativeEvent.contentOffset.y < 1);
  }

  return { listRef, listKey, isAtTop, handleScroll };
}
