import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useToast } from '../../contexts';
import type { LinkingState } from '../../services';
import { useLinkingState } from '../data';

/** Follows the linking state, and resets it when linking succeeds or the screen closes. */
export function useLinkingFlow(): LinkingState {
  const { resetLinking } = useServices().marketplace;
  const { showToast } = useToast();
  const linkingState = useLinkingState();
  const { status } = linkingState;

  useEffect(() => {
    if (status === 'linked') {
      resetLinking();
    }
  }, [status, resetLinking]);

  useEffect(() => {
    return () => resetLinking();
  }, [resetLinking]);

  usePreventRemove(status === 'linking' || status === 'syncing', () =>
    showToast({ message: 'Almost done. Just a moment.' }),
  );

  return linkingState;
}
