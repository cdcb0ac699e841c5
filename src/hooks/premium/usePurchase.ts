import { useMutation } from '@tanstack/react-query';

import { ApiError, hasStatus, isConnectionError } from '@/core/api/ApiError';
import { useMember } from '@/core/auth/MemberProvider';
import { useServices } from '@/core/services/ServicesProvider';

import { useSubmitReceipt } from './useSubmitReceipt';

export type PurchaseOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'unconfirmed'
  | 'refused'
  | 'otherAccount';

interface Purchase {
  outcome: PurchaseOutcome | undefined;
  isBusy: boolean;
  buyPlan(planId: string): void;
  restorePurchase(): void;
}

function toFailureOutcome(error: unknown): PurchaseOutcome {
  if (!(error instanceof ApiError)) return 'failed';
  if (isConnectionError(error)) return 'unconfirmed';
  return hasStatus(error, 409) ? 'otherAccount' : 'refused';
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { userId } = useMember();
  const submitReceipt = useSubmitReceipt();
  const { data, isPending, mutate } = useMutation({
    mutationFn: (attempt: () => Promise<PurchaseOutcome>) => attempt().catch(toFailureOutcome),
  });

  return {
    outcome: data,
    isBusy: isPending,
    buyPlan: (planId) =>
      mutate(async () => {
        const result = await billing.buy(planId, userId);
        if (result.status !== 'purchased') return result.status;
        return (await submitReceipt(result.receipt)) ? 'purchased' : 'pending';
      }),
    restorePurchase: () =>
      mutate(async () => {
        const receipt = await billing.restore();
        return receipt && (await submitReceipt(receipt)) ? 'purchased' : 'nothingToRestore';
      }),
  };
}
