import { useMutation } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import { useServices } from '@/core/services/ServicesProvider';
import { type ChatMessage, setActionStatus } from '@/domain/coach/messages';
import { buildProposalChanges, type Proposal } from '@/domain/coach/proposals';

import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { useProfile } from '../useProfile';
import { useSaveRecords } from '../useSaveRecords';
import { usePlanChange } from '../workouts/usePlanChange';

interface ProposalApplication {
  applyProposal: () => void;
  isApplying: boolean;
  /** Why the last attempt was refused, in the member's words. */
  refusal: string | undefined;
}

export function useApplyProposal(
  reply: ChatMessage,
  proposal: Proposal,
  confirmation: string,
): ProposalApplication {
  const { records } = useMember();
  const { clock } = useServices();
  const profile = useProfile();
  const buildPlanChanges = usePlanChange();
  const saveRecords = useSaveRecords();
  const { requestPermission } = useNotificationPermission();

  const { mutate, isPending, data } = useMutation({
    async mutationFn() {
      const [weights, habits, reminders] = await Promise.all([
        records.list('weightEntry'),
        records.list('habit'),
        records.list('reminder'),
      ]);
      const input = {
        replyId: reply.id,
        now: clock.now(),
        profile,
        weights,
        habits,
        reminders,
        buildPlanChanges,
      };
      const result = buildProposalChanges(proposal, input);
      if (result.error !== undefined) return result.error;
      if (proposal.type === 'set_reminder') void requestPermission();
      await saveRecords([...result.value, setActionStatus(reply, 'applied')], confirmation);
      return null;
    },
  });
  return { applyProposal: () => mutate(), isApplying: isPending, refusal: data ?? undefined };
}
