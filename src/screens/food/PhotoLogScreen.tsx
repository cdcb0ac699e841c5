import type { ReactNode } from 'react';

import { PhotoReview } from '@/components/food/PhotoReview';
import { PhotoStart } from '@/components/food/PhotoStart';
import { PhotoUpload } from '@/components/food/PhotoUpload';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/core/routes';
import { usePhotoLog } from '@/hooks/food/usePhotoLog';

export function PhotoLogScreen({ route }: ScreenProps<'PhotoLog'>): ReactNode {
  const photoLog = usePhotoLog(route.params);
  const { draft } = photoLog;

  if (draft === undefined) {
    return (
      <StackScreen isModal>
        <Skeleton height={280} />
      </StackScreen>
    );
  }
  if (draft === null) return <PhotoStart photoLog={photoLog} target={route.params} />;
  if (!draft.scan) return <PhotoUpload photoLog={photoLog} draft={draft} />;
  return <PhotoReview photoLog={photoLog} draft={draft} scan={draft.scan} />;
}
