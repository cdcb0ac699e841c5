import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/numbers';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Banner } from '../Banner';

/** Shows nothing while sync is healthy. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useSyncStatus('isOnline');
  const isBackingOff = useSyncStatus('isBackingOff');
  const queuedCount = useSyncStatus('queuedCount');
  const failedCount = useSyncStatus('failedEntries').length;
  const hasDataLossNotice = useSyncStatus('hasDataLossNotice');
  const action = { label: 'Review', onPress: () => navigation.navigate('SyncStatus') };

  if (hasDataLossNotice) {
    const text = 'Some data on this phone couldn’t be read.';
    return <Banner icon="warning-outline" tone="error" text={text} action={action} />;
  }
  if (failedCount > 0) {
    const text = `${formatCount(failedCount, 'change')} couldn’t be synced.`;
    return <Banner icon="alert-circle-outline" tone="error" text={text} action={action} />;
  }
  if (isOnline && !(isBackingOff && queuedCount > 0)) return null;

  const cause = isOnline ? 'Can’t reach Ritu.' : 'Offline.';
  const reassurance =
    queuedCount > 0
      ? `${formatCount(queuedCount, 'change is', 'changes are')} saved on this phone.`
      : 'You can keep logging.';
  return <Banner icon="cloud-offline-outline" text={`${cause} ${reassurance}`} />;
}
