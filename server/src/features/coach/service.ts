import type { Dependencies } from '../../dependencies.ts';
import { getPremiumUntil } from '../billing/entitlements.ts';
import { getRemainingQuota, runWithQuota } from '../quotas/service.ts';
import type { CoachRequest, CoachResponse } from './schemas.ts';

export async function sendMessage(
  dependencies: Dependencies,
  userId: string,
  request: CoachRequest,
): Promise<CoachResponse> {
  const { coach, database, getNow } = dependencies;
  const { id: requestId, text: content, timeZone } = request;
  const reply = await coach.replyToMessage(request, (createReply) =>
    runWithQuota(
      dependencies,
      { userId, feature: 'coachMessage', requestId, content, timeZone },
      async () => {
        const result = await createReply();
        return { result, isCounted: result.kind !== 'clarification' };
      },
    ),
  );
  const isPremium = await getPremiumUntil(database, userId, getNow());
  const remainingCount = isPremium
    ? null
    : await getRemainingQuota(database, userId, 'coachMessage', getNow());
  return { reply, remainingCount };
}
