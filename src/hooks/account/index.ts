export { useAccountActions } from './useAccountActions';
export { useCodeResend } from './useCodeResend';
export { useConfirmedAction } from './useConfirmedAction';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useErrorDescriber } from './useErrorDescriber';
export { useFeedbackForm } from './useFeedbackForm';
export { useLinkingFlow } from './useLinkingFlow';
export { useMarketplaceActions } from './useMarketplaceActions';
export { useSubmittableForm, type SubmittableForm } from './useSubmittableForm';
