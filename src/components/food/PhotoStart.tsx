import type { ReactNode } from 'react';

import type { MealTarget } from '@/domain/food/types';
import { formatCount } from '@/domain/numbers';
import type { PhotoLog } from '@/hooks/food/usePhotoLog';
import { useAccount } from '@/hooks/useAccount';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';
import { Text } from '../Text';
import { CameraDeniedScreen } from './CameraDeniedScreen';

const TITLE = 'Log from a photo';

interface Props {
  photoLog: PhotoLog;
  target: MealTarget;
}

/** The photo screen before there is a photo. */
export function PhotoStart({ photoLog, target }: Props): ReactNode {
  const { isCameraDenied, isPicking, pickPhoto } = photoLog;
  const remainingScanCount = useAccount().data?.photoScansRemaining;

  if (isCameraDenied) {
    return (
      <CameraDeniedScreen
        screenTitle={TITLE}
        title="Ritu needs your camera"
        message="It is only used to photograph your meal. You can allow it in Settings, or choose a photo."
        target={target}
      >
        <Button
          variant="link"
          icon="images-outline"
          label="Choose a photo"
          disabled={isPicking}
          onPress={() => pickPhoto('library')}
        />
      </CameraDeniedScreen>
    );
  }

  const footer = (
    <>
      {remainingScanCount != null && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatCount(remainingScanCount, 'free scan')} left today
        </Text>
      )}
      <Button
        icon="camera"
        label="Take a photo"
        isLoading={isPicking}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label="Choose a photo"
        disabled={isPicking}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
  return (
    <StackScreen isModal title={TITLE} footer={footer}>
      <EmptyState
        icon="restaurant"
        title="Snap your plate"
        message="Shoot from above, in good light. Ritu suggests the foods, you check them, and it learns your meals. Our server never keeps the photo."
      />
    </StackScreen>
  );
}
