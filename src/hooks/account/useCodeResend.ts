import { useState } from 'react';
import { useServices, useToast } from '../../contexts';
import { MINUTE_MS, SECOND_MS } from '../../utils';
import { useAsyncAction } from '../common';
import { useClockSelector } from '../data';

const RESEND_DELAY_MS = MINUTE_MS;

interface CodeResend {
  remainingSeconds: number;
  isResending: boolean;
  resendCode: () => Promise<void>;
}

export function useCodeResend(email: string): CodeResend {
  const { api, clock } = useServices();
  const { showToast } = useToast();
  const [sentAtMs, setSentAtMs] = useState(clock.getCurrentTimeMs);
  const remainingSeconds = useClockSelector(currentTimeMs => {
    const remainingMs = sentAtMs + RESEND_DELAY_MS - currentTimeMs;
    return Math.max(0, Math.floor(remainingMs / SECOND_MS));
  });
  const { isPending, runAction } = useAsyncAction(async () => {
    await api.auth.requestResetCode({ email });
    setSentAtMs(clock.getCurrentTimeMs());
    showToast({ message: 'A new code is on its way' });
  });

  return {
    remainingSeconds,
    isResending: isPending,
    resendCode: runAction,
  };
}
