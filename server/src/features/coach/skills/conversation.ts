import { formatBullets } from '../formatting.ts';
import { createAnswer, createClarification, joinSentences, type Skill } from '../turn.ts';
import { findNextPlanDay } from './planChanges.ts';

export const greetMember: Skill = (turn) => {
  const nextDay = findNextPlanDay(turn);
  return createAnswer(
    joinSentences(
      'Hello! Good to see you.',
      nextDay?.date === turn.today && `You have **${nextDay.title}** planned today.`,
      'Ask me about your food, workouts, cycle or recovery, or tell me something to log.',
    ),
  );
};

export const acknowledgeThanks: Skill = () =>
  createAnswer("Any time. I'm here whenever you need me.");

export const acknowledgeDecline: Skill = () =>
  createClarification(
    "Okay, I haven't changed or logged anything. Is there something else I can help with?",
  );

/** Only the app applies a proposal, so a typed "yes" changes nothing. */
export const explainConfirmation: Skill = ({ context }) => {
  const lastMessage = context.messages?.at(-1);
  return createClarification(
    lastMessage?.actionProposal
      ? 'Tap **Apply** on the card above to confirm it. I never change anything until you do.'
      : 'What would you like me to do?',
  );
};

export const describeCapabilities: Skill = () =>
  createAnswer(
    "I'm Ritu's automated coach, not a person or a doctor. I answer from the summary that your phone shares with each message. You can try:",
    formatBullets([
      '“How much protein do I have left?”',
      '“I had 2 roti and dal for lunch”',
      '“What should I eat tonight?”',
      '“How do I do a glute bridge?”',
      '“Make tomorrow’s workout lighter”',
      '“When is my next period?”',
    ]),
  );

export const declineOutOfScope: Skill = () => ({
  kind: 'out_of_scope',
  text: "That's outside what I can help with. I'm here for your workouts, food, water, cycle, recovery and habits, so ask me anything about those.",
  actionProposal: null,
});
