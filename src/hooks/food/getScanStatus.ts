import { hasStatus, isConnectionError, isRejection } from '@/core/api/ApiError';

import type { PhotoLog } from './usePhotoLog';

export type ScanStatus = 'scanning' | 'waiting' | 'offline' | 'overQuota' | 'unreadable' | 'busy';

/** Why a photo has no scan result. Buying Premium clears a quota error. */
export function getScanStatus({ isScanning, scanError }: PhotoLog, isPremium: boolean): ScanStatus {
  if (isScanning) return 'scanning';
  if (!scanError) return 'waiting';
  if (hasStatus(scanError, 402)) return isPremium ? 'waiting' : 'overQuota';
  if (isRejection(scanError)) return 'unreadable';
  return isConnectionError(scanError) && !hasStatus(scanError, 503) ? 'offline' : 'busy';
}
