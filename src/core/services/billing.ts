export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the member's currency. */
  price: string;
  /** The price per month of a yearly plan, formatted likewise. */
  monthlyPrice?: string;
}

/** Proof of a purchase, which only the server can verify. */
export interface Receipt {
  store: 'app_store' | 'google_play';
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  /** Empty when the store is unavailable. */
  plans(): Promise<BillingPlan[]>;
  /** `userId` goes to the store as `appAccountToken` or `obfuscatedAccountId`. */
  buy(planId: string, userId: string): Promise<PurchaseResult>;
  /** Asks the store for earlier purchases, which may prompt for its password. */
  restore(): Promise<Receipt | null>;
  /** The active purchase that this phone already knows of, without any prompt. */
  entitlement(): Promise<Receipt | null>;
}

/** The release's `Billing` until a store binding exists; see docs/premium.md. */
export const unavailableBilling: Billing = {
  plans: async () => [],
  buy: async () => ({ status: 'failed' }),
  restore: async () => null,
  entitlement: async () => null,
};
