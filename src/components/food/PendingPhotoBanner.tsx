import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePhotoDraft } from '@/hooks/food/usePhotoDraft';

import { Banner } from '../Banner';

/** Leads back to a photo that is not logged yet. It reads the draft once, when it mounts. */
export function PendingPhotoBanner(): ReactNode {
  const navigation = useNavigation();
  const [draft] = usePhotoDraft();
  if (!draft) return null;
  return (
    <Banner
      icon="camera-outline"
      tone="primary"
      text={`Your ${draft.target.meal} photo isn’t logged yet.`}
      action={{ label: 'Finish', onPress: () => navigation.navigate('PhotoLog', draft.target) }}
    />
  );
}
