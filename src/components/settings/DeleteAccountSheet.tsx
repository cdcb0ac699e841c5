import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isConnectionError } from '@/core/api/ApiError';
import { useAuth } from '@/core/auth/AuthProvider';
import { useMember } from '@/core/auth/MemberProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import { useIsPremium } from '@/hooks/useAccount';

import { ConfirmSheet } from '../ConfirmSheet';

const WARNING =
  'Everything you’ve logged is erased from our server and from your phones. This can’t be undone, so export your data first if you want a copy.';
const SUBSCRIPTION_WARNING = ' It doesn’t cancel a subscription; do that in your store account.';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const auth = useAuth();
  const { api } = useMember();
  const isPremium = useIsPremium();
  const showSnackbar = useSnackbar();
  const deletion = useMutation({
    async mutationFn() {
      await api.request('delete', '/account');
      await auth.signOut('account_deleted');
    },
    onError: (error) =>
      showSnackbar({
        text: isConnectionError(error)
          ? 'Needs connection to delete your account.'
          : 'That didn’t finish. Please try again.',
      }),
  });
  return (
    <ConfirmSheet
      title="Delete your account?"
      message={isPremium ? WARNING + SUBSCRIPTION_WARNING : WARNING}
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
