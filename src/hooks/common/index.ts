export { useAsyncAction } from './useAsyncAction';
export { useConfirmedAction } from './useConfirmedAction';
export { useDateFormats } from './useDateFormats';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useErrorDescriber } from './useErrorDescriber';
export { useListPosition } from './useListPosition';
export { useSizeClass } from './useSizeClass';
export { useSubmittableForm, type SubmittableForm } from './useSubmittableForm';
