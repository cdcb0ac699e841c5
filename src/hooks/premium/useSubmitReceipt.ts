import { useQuery } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import type { Receipt } from '@/core/services/billing';
import { useServices } from '@/core/services/ServicesProvider';

import { ACCOUNT_QUERY_KEY } from '../useAccount';

/** Has the server verify a receipt. Resolves to whether the account is then Premium. */
export function useSubmitReceipt(): (receipt: Receipt) => Promise<boolean> {
  const { api, queryClient } = useMember();
  return async (receipt) => {
    const account = await api.request('post', '/billing/receipts', { body: receipt });
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    return account.premiumUntil !== null;
  };
}

/** Submits the phone's active purchase, which completes one that was pending or interrupted. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();
  useQuery({
    queryKey: ['entitlement'],
    queryFn: async () => {
      const receipt = await billing.entitlement();
      return receipt !== null && submitReceipt(receipt);
    },
    staleTime: 300_000,
    notifyOnChangeProps: [],
  });
}
