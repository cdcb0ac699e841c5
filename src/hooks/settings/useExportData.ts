import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import { createMemberExport } from '@/core/memberExport';
import { useServices } from '@/core/services/ServicesProvider';
import { useSnackbar } from '@/core/SnackbarProvider';

import { useToday } from '../useToday';

export function useExportData(): UseMutationResult<void, Error, void> {
  const member = useMember();
  const { fileSharer, clock } = useServices();
  const today = useToday();
  const showSnackbar = useSnackbar();
  return useMutation({
    async mutationFn() {
      const { chunks, hasServerData } = await createMemberExport(member, clock.now());
      await fileSharer.shareJson(`ritu-export-${today}.json`, chunks);
      if (!hasServerData)
        showSnackbar({ text: 'You’re offline, so the file has what’s on this phone.' });
    },
    onError: () => showSnackbar({ text: 'The export didn’t finish. Please try again.' }),
  });
}
