import type { ComponentProps, ReactNode } from 'react';

import type { PurchaseOutcome } from '@/hooks/premium/usePurchase';

import { Banner } from '../Banner';

const ERROR_STYLE = { icon: 'alert-circle-outline', tone: 'error' } as const;

const BANNERS: Record<Exclude<PurchaseOutcome, 'purchased'>, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'time-outline',
    tone: 'primary',
    text: 'Your payment is pending. Premium starts as soon as the store confirms it.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    text: 'Purchase cancelled. You haven’t been charged.',
  },
  failed: { ...ERROR_STYLE, text: 'The store couldn’t complete that. Please try again.' },
  nothingToRestore: {
    icon: 'search-outline',
    text: 'No active subscription was found for this store account.',
  },
  unconfirmed: {
    icon: 'cloud-offline-outline',
    tone: 'primary',
    text: 'Needs connection to confirm your purchase. Ritu tries again when you next open it.',
  },
  refused: {
    ...ERROR_STYLE,
    text: 'We couldn’t verify that purchase. Try Restore purchase in a moment.',
  },
  otherAccount: {
    ...ERROR_STYLE,
    text: 'That subscription belongs to another Ritu account. Sign in to that one to use it.',
  },
};

export function PurchaseBanner({ outcome }: { outcome: PurchaseOutcome | undefined }): ReactNode {
  return outcome && outcome !== 'purchased' && <Banner {...BANNERS[outcome]} />;
}
