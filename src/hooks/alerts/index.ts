export { useNextAlertTime } from './useNextAlertTime';
export { usePermissionPrompt } from './usePermissionPrompt';
export { useTestAlert } from './useTestAlert';
