import { useState } from 'react';
import type { ConfirmedAction } from '../../types';
import { useErrorDescriber } from './useErrorDescriber';

/** Runs `action` once the user confirms. If it rejects, the dialog stays open with the error. */
export function useConfirmedAction(
  action: () => Promise<void>,
): ConfirmedAction {
  const describeError = useErrorDescriber();
  const [isVisible, setIsVisible] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<string>();

  function requestConfirmation() {
    setError(undefined);
    setIsVisible(true);
  }

  async function handleConfirm() {
    setError(undefined);
    setIsLoading(true);
    try {
      await action();
      setIsVisible(false);
    } catch (actionError) {
      setError(describeError(actionError));
    } finally {
      setIsLoading(false);
    }
  }

  return {
    requestConfirmation,
    confirmation: {
      isVisible,
      isLoading,
      error,
      onConfirm: handleConfirm,
      onCancel: () => setIsVisible(false),
    },
  };
}
