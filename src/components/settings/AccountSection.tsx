import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ConfirmedAction } from '../../types';
import { formatCount } from '../../utils';
import { ConfirmationDialog, IconRow, RowGroup, Section } from '../common';

const SIGN_OUT_MESSAGE =
  'Alerts and widgets stop on this phone until you sign in again.';

interface AccountSectionProps {
  email: string | undefined;
  pendingEditCount: number;
  signOut: ConfirmedAction;
  deletion: ConfirmedAction;
}

export function AccountSection({
  email,
  pendingEditCount,
  signOut,
  deletion,
}: AccountSectionProps) {
  const signOutMessage =
    pendingEditCount > 0
      ? `${SIGN_OUT_MESSAGE} You’ll lose ${formatCount(pendingEditCount, 'change')} not yet synced.`
      : SIGN_OUT_MESSAGE;
  return (
    <Section title="Account">
      <RowGroup>
        {email !== undefined && (
          <IconRow icon={Mail} title={email} isTitleSingleLine />
        )}
        <IconRow
          icon={LogOut}
          title="Sign out"
          onPress={signOut.requestConfirmation}
        />
        <IconRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={deletion.requestConfirmation}
        />
      </RowGroup>
      <ConfirmationDialog
        {...signOut.confirmation}
        icon={LogOut}
        title="Sign out?"
        message={signOutMessage}
        confirmLabel="Sign out"
      />
      <ConfirmationDialog
        {...deletion.confirmation}
        icon={Trash}
        title="Delete your account?"
        message="Your account, items, targets and alerts will be erased for good. Nothing changes on eBay."
        confirmLabel="Delete"
        isDestructive
      />
    </Section>
  );
}
