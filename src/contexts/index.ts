export { ServicesProvider, useServices } from './ServicesContext';
export {
  ToastProvider,
  useCurrentToast,
  useToast,
  type ToastContent,
} from './ToastContext';
