/** The state of a dialog that asks before an action runs. */
export interface Confirmation {
  isVisible: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export interface ConfirmedAction {
  confirmation: Confirmation;
  requestConfirmation: () => void;
}
