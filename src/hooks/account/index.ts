export { useAccountActions } from './useAccountActions';
export { useCodeResend } from './useCodeResend';
export { useFeedbackForm } from './useFeedbackForm';
export { useLinkingFlow } from './useLinkingFlow';
export { useMarketplaceActions } from './useMarketplaceActions';
