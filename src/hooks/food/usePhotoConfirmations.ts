import { useQuery } from '@tanstack/react-query';

import { isRejection } from '@/core/api/ApiError';
import type { Member } from '@/core/auth/member';
import { useMember } from '@/core/auth/MemberProvider';
import type { PhotoConfirmation } from '@/domain/food/photoDraft';

const NAME_PREFIX = 'photoConfirmations/';
const QUERY_KEY = ['food', 'photoConfirmations'];

/** Resolves to the number of confirmations that left the queue. */
async function sendConfirmations({ api, storage }: Member): Promise<number> {
  const names = storage.listNames(NAME_PREFIX);
  for (const name of names) {
    const body = await storage.read<PhotoConfirmation>(name);
    const path = { id: name.slice(NAME_PREFIX.length) };
    try {
      if (body) await api.request('put', '/food/photo/{id}/items', { path, body });
    } catch (error) {
      // The server refuses the confirmation of an expired scan, so that one is dropped.
      if (!isRejection(error)) throw error;
    }
    await storage.remove(name);
  }
  return names.length;
}

/** Sends the queued confirmations at launch and on foreground, with backoff until they arrive. */
export function usePhotoConfirmationSync(): void {
  const member = useMember();
  useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => sendConfirmations(member),
    retry: true,
    notifyOnChangeProps: [],
  });
}

type QueueConfirmation = (scanId: string, confirmation: PhotoConfirmation) => Promise<void>;

/** Stores what she logged for a scan, until the recognizer has received it. */
export function useQueuePhotoConfirmation(): QueueConfirmation {
  const { storage, queryClient } = useMember();
  return async (scanId, confirmation) => {
    await storage.write(NAME_PREFIX + scanId, confirmation);
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
