import { useMutation } from '@tanstack/react-query';
import { useServices, useToast } from '../../contexts';

export function useTestAlert() {
  const { sendTestAlert } = useServices();
  const { showToast } = useToast();
  const mutation = useMutation({
    mutationFn: () => sendTestAlert(),
    onSuccess: () => showToast({ message: 'Test alert sent' }),
    onError: error => showToast({ message: error.message }),
  });

  return { isSending: mutation.isPending, sendTestAlert: mutation.mutate };
}
