import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useToast } from '../../contexts';
import type { LinkingState } from '../../services';
import { useAccount, useLinkingState } from '../data';

/** Follows the linking state, and resets it when linking succeeds or the screen closes. */
export function useLinkingFlow(): LinkingState {
  const { resetLinking, runFirstSync } = useServices().marketplace;
  const { showToast } = useToast();
  const linkingState = useLinkingState();
  const { status } = linkingState;
  const isLinkActive = useAccount().data?.marketplaceLink?.status === 'active';
  const hasAttemptFailed =
    status === 'failed' || status === 'refused' || status === 'cancelled';

  // A request that timed out can still have created the link.
  useEffect(() => {
    if (hasAttemptFailed && isLinkActive) {
      runFirstSync();
    }
  }, [hasAttemptFailed, isLinkActive, runFirstSync]);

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
