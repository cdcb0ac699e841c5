import { toLocalDate } from '../dates';
import type { RecordChange, Schemas, StoredRecord } from '../records';

export type ChatMessage = StoredRecord<'chatMessage'>;

export type CoachReply = Schemas['CoachReply'];

export const MAX_MESSAGE_LENGTH = 2000;

/** The member's message and its reply. The reply's id derives from `id`, so a retry adds nothing. */
export function createExchange(
  id: string,
  text: string,
  reply: CoachReply,
  now: Date,
): RecordChange<'chatMessage'>[] {
  const record = { type: 'chatMessage', date: toLocalDate(now) } as const;
  const createdAt = now.toISOString();
  return [
    {
      ...record,
      id,
      data: { role: 'user', text, createdAt, actionProposal: null, actionStatus: 'none' },
    },
    {
      ...record,
      id: `${id}:reply`,
      data: { ...reply, role: 'coach', createdAt, actionStatus: 'none' },
    },
  ];
}

/** Oldest first. A reply has its message's time, and its longer id puts it second. */
export function sortMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  const getSortKey = ({ id, data }: ChatMessage): string => data.createdAt + id;
  return [...messages].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function setActionStatus(
  message: ChatMessage,
  actionStatus: 'applied' | 'dismissed',
): RecordChange<'chatMessage'> {
  return { ...message, data: { ...message.data, actionStatus } };
}

/** Splits a reply at its `**` markers: the parts at odd indexes are bold. */
export function splitBoldParts(text: string): string[] {
  return text.split('**');
}

export function toSpokenText(text: string): string {
  return splitBoldParts(text).join('').replaceAll('• ', '');
}
