import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useDeleteUserMutation, useSignOutMutation } from '../../api/auth.ts';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useToast } from '../../ui/Toast.tsx';

export function AccountActions(): ReactElement {
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const signOut = useSignOutMutation();
  const deletion = useDeleteUserMutation(() => showToast('Your data has been deleted'));

  function closeDialog(): void {
    setOpenDialog(null);
    deletion.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={() => setOpenDialog('signOut')} />
        <ListRow
          icon={Trash}
          title="Delete all my data"
          isDestructive
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      <ConfirmDialog
        visible={openDialog === 'signOut'}
        title="Sign out?"
        message="This clears your practice from this phone, including anything unsent. Saved history comes back when you sign in again."
        confirmLabel="Sign out"
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        visible={openDialog === 'delete'}
        title="Delete all your data?"
        message={
          'Your account, history, usage and reports will be removed from our server and this phone. This can’t be undone.\n\nIt doesn’t cancel a subscription. Do that in the App Store or Google Play.'
        }
        confirmLabel="Delete everything"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onCancel={closeDialog}
      />
    </>
  );
}
