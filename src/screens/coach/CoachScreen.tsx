import { type ReactNode, useState } from 'react';

import { CoachIntro } from '@/components/coach/CoachIntro';
import { CoachNotice } from '@/components/coach/CoachNotice';
import { MessageComposer } from '@/components/coach/MessageComposer';
import { MessageThread } from '@/components/coach/MessageThread';
import { SharedDataSheet } from '@/components/coach/SharedDataSheet';
import { VoicePanel } from '@/components/coach/VoicePanel';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/core/auth/MemberProvider';
import { toSpokenText } from '@/domain/coach/messages';
import { listQuickPrompts } from '@/domain/coach/quickPrompts';
import { formatCount } from '@/domain/numbers';
import { useChatHistory } from '@/hooks/coach/useChatHistory';
import { useCoachContext } from '@/hooks/coach/useCoachContext';
import { useComposer } from '@/hooks/coach/useComposer';
import { useVoiceMode } from '@/hooks/coach/useVoiceMode';
import { useAccount } from '@/hooks/useAccount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useClockValue, useToday } from '@/hooks/useToday';

function describeRemainingCount(count: number | null | undefined): string | undefined {
  if (count === undefined) return undefined;
  return count === null ? 'Premium · unlimited' : `${formatCount(count, 'message')} left today`;
}

export function CoachScreen(): ReactNode {
  const today = useToday();
  const hour = useClockValue((now) => now.getHours());
  const remainingCount = useAccount().data?.coachMessagesRemaining;
  const [includesNotes, setIncludesNotes] = useStoredValue<boolean>(
    useMember().storage,
    'coachIncludesNotes',
  );
  const { messages, loadEarlierMonth } = useChatHistory();
  const context = useCoachContext(messages, includesNotes === true);
  const composer = useComposer(context);
  const voiceMode = useVoiceMode(composer.sendMessage);
  const [isSharedDataOpen, setIsSharedDataOpen] = useState(false);
  const hasThread =
    !!messages && (messages.length > 0 || !!loadEarlierMonth || !!composer.pendingText);
  const { phase } = voiceMode.state;
  // Sending a prompt would replace her draft.
  const offersPrompts = composer.text.trim() === '' && phase === 'off' && remainingCount !== 0;
  const quickPrompts = context && offersPrompts ? listQuickPrompts(context, today, hour) : [];
  const { latestReply } = composer;
  useAnnouncement(phase === 'off' && latestReply ? toSpokenText(latestReply.text) : undefined);

  const footer = context && (
    <>
      <CoachNotice
        failure={composer.failure}
        voiceState={voiceMode.state}
        isQuotaUsed={remainingCount === 0}
      />
      {phase === 'off' ? (
        <MessageComposer
          composer={composer}
          quickPrompts={hasThread ? quickPrompts : []}
          onStartVoice={voiceMode.startListening}
        />
      ) : (
        <VoicePanel phase={phase} voiceMode={voiceMode} />
      )}
    </>
  );

  return (
    <TabScreen
      overline={describeRemainingCount(remainingCount)}
      title="Coach"
      actions={
        <IconButton
          icon="shield-checkmark-outline"
          label="What your coach sees"
          onPress={() => setIsSharedDataOpen(true)}
        />
      }
      isScrollable={!hasThread}
      footer={footer}
    >
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        // The scroll view has the same top padding, so the line stays still when a thread starts.
        style={{ flexShrink: 0, paddingTop: hasThread ? SPACING.xs : 0, paddingBottom: SPACING.sm }}
      >
        For information only, not medical advice
      </Text>
      {!messages && <Skeleton height={72} count={3} />}
      {hasThread && (
        <MessageThread
          messages={messages}
          pendingText={composer.pendingText}
          onLoadEarlier={loadEarlierMonth}
        />
      )}
      {messages && !hasThread && (
        <CoachIntro prompts={quickPrompts} onSend={composer.sendMessage} />
      )}
      {isSharedDataOpen && context && (
        <SharedDataSheet
          context={context}
          onIncludeNotes={setIncludesNotes}
          onClose={() => setIsSharedDataOpen(false)}
        />
      )}
    </TabScreen>
  );
}
