export { useAsyncAction } from './useAsyncAction';
export { useConfirmedAction } from './useConfirmedAction';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useErrorDescriber } from './useErrorDescriber';
export { useSubmittableForm, type SubmittableForm } from './useSubmittableForm';
