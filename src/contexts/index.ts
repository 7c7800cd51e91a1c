export {
  ToastProvider,
  useCurrentToast,
  useToast,
  type ToastContent,
} from './ToastContext';
