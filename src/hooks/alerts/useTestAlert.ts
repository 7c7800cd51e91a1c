import { useServices, useToast } from '../../contexts';
import { useAsyncAction } from '../common';

export function useTestAlert() {
  const services = useServices();
  const { showToast } = useToast();
  const { isPending, runAction } = useAsyncAction(async () => {
    await services.sendTestAlert();
    showToast({ message: 'Test alert sent' });
  });

  return { isSending: isPending, sendTestAlert: runAction };
}
