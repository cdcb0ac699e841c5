import { useState } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import { type ChatMessage, sortMessages } from '@/domain/coach/messages';
import { addDays, getMonth, type LocalMonth } from '@/domain/dates';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

interface ChatHistory {
  /** Oldest first, or undefined while they load. */
  messages: ChatMessage[] | undefined;
  /** Adds the previous month that has messages. Undefined when there is none. */
  loadEarlierMonth: (() => void) | undefined;
}

const INITIAL_MONTH_COUNT = 2;

export function useChatHistory(): ChatHistory {
  const { records } = useMember();
  const today = useToday();
  const [firstMonth, setFirstMonth] = useState<LocalMonth>(
    () =>
      records.listMonths('chatMessage').slice(-INITIAL_MONTH_COUNT)[0] ??
      getMonth(addDays(today, -31)),
  );
  // A message written in a time zone further east can be dated tomorrow.
  const messages = useRecords('chatMessage', { start: `${firstMonth}-01`, end: addDays(today, 1) });
  const earlierMonth =
    messages && records.listMonths('chatMessage').findLast((month) => month < firstMonth);

  async function loadMonth(month: LocalMonth): Promise<void> {
    await records.list('chatMessage', { start: `${month}-01`, end: today });
    setFirstMonth(month);
  }

  return {
    messages: messages && sortMessages(messages),
    loadEarlierMonth: earlierMonth ? () => void loadMonth(earlierMonth) : undefined,
  };
}
