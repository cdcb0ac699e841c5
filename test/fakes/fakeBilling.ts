import type { Billing, BillingPlan, PurchaseResult, Receipt } from '@/core/services/billing';

export interface FakeBilling extends Billing {
  availablePlans: BillingPlan[];
  /** The result of the next purchase. */
  nextStatus: PurchaseResult['status'];
  /** What `restore` finds. */
  ownedReceipt: Receipt | null;
}

/** Returns set results and charges nothing. The server's dev entry accepts its receipts. */
export function createFakeBilling(): FakeBilling {
  let activeReceipt: Receipt | null = null;
  const billing: FakeBilling = {
    availablePlans: [
      { id: 'yearly', period: 'year', price: '₹1,999', monthlyPrice: '₹167' },
      { id: 'monthly', period: 'month', price: '₹299' },
    ],
    nextStatus: 'purchased',
    ownedReceipt: null,
    plans: async () => billing.availablePlans,
    async buy(planId, userId) {
      if (billing.nextStatus !== 'purchased') return { status: billing.nextStatus };
      activeReceipt = { store: 'app_store', receipt: `${planId}-${userId}` };
      return { status: 'purchased', receipt: activeReceipt };
    },
    restore: async () => billing.ownedReceipt ?? activeReceipt,
    entitlement: async () => activeReceipt,
  };
  return billing;
}
