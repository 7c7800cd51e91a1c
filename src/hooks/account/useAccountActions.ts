import { useServices, useToast } from '../../contexts';
import type { ConfirmedAction } from '../../types';
import { useAccount, useConnectionStatus } from '../data';
import { useConfirmedAction } from '../common';

interface AccountActions {
  email: string | undefined;
  pendingEditCount: number;
  signOut: ConfirmedAction;
  deletion: ConfirmedAction;
}

export function useAccountActions(): AccountActions {
  const { session } = useServices();
  const { showToast } = useToast();
  const email = useAccount().data?.email;
  const { pendingEditCount } = useConnectionStatus();

  const signOut = useConfirmedAction(session.signOut);
  const deletion = useConfirmedAction(async () => {
    await session.deleteAccount();
    showToast({ message: 'Your account was deleted' });
  });

  return { email, pendingEditCount, signOut, deletion };
}
