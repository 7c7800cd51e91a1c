import { useState } from 'react';
import { useToast } from '../../contexts';
import { useErrorDescriber } from './useErrorDescriber';

/** Tracks `action` while it runs, and shows its failure in a toast. */
export function useAsyncAction(action: () => Promise<unknown>) {
  const { showToast } = useToast();
  const describeError = useErrorDescriber();
  const [isPending, setIsPending] = useState(false);

  async function runAction() {
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      showToast({ message: describeError(error) });
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
