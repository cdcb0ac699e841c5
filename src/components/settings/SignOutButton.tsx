import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useAuth } from '@/core/auth/AuthProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import { formatCount } from '@/domain/numbers';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

/** Signs out at once, unless that would lose changes that are not yet in her account. */
export function SignOutButton(): ReactNode {
  const auth = useAuth();
  const showSnackbar = useSnackbar();
  const queuedCount = useSyncStatus('queuedCount');
  const unsentCount = queuedCount + useSyncStatus('failedEntries').length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => auth.signOut(),
    onError: () => showSnackbar({ text: 'Signing out didn’t finish. Please try again.' }),
  });

  return (
    <>
      <Button
        variant="secondary"
        label="Sign out"
        isLoading={signOut.isPending}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : signOut.mutate())}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out without syncing?"
          message={`${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} reached your account yet and would be lost. Connect first to keep everything.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
