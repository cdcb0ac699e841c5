import type { PhotoDraft } from '@/domain/food/photoDraft';

import { useDraft } from '../useStoredValue';

/** The one photo that is not logged yet. */
export function usePhotoDraft(): ReturnType<typeof useDraft<PhotoDraft>> {
  return useDraft<PhotoDraft>('foodPhoto');
}
