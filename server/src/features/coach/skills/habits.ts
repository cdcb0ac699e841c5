import { formatBullets, formatCount } from '../formatting.ts';
import { parseHabitName } from '../slots/habitNames.ts';
import { createAnswer, createClarification, createProposal, type Skill } from '../turn.ts';

export const proposeHabit: Skill = ({ utterances, context }) => {
  const name = parseHabitName(utterances[0].text);
  if (!name)
    return createClarification('Which habit would you like to add? A few words are enough.');
  if (context.habits?.some((habit) => habit.name.toLowerCase() === name.toLowerCase())) {
    return createAnswer(`**${name}** is already one of your habits. You can tick it off on Today.`);
  }
  return createProposal(
    { type: 'add_habit', name },
    `Tap Apply to add **${name}** as a daily habit. It sticks best right after something that you already do every day.`,
  );
};

export const describeHabits: Skill = ({ context: { habits = [] } }) => {
  if (habits.length === 0) {
    return createAnswer(
      'I don’t see any habits yet, so there’s no streak to show. Start with one small one: say “add a habit to walk after dinner”.',
    );
  }
  const doneCount = habits.filter(({ isDoneToday }) => isDoneToday).length;
  return createAnswer(
    `You've ticked **${doneCount} of ${formatCount(habits.length, 'habit')}** today.`,
    formatBullets(
      habits.map(
        ({ name, streakDays, isDoneToday }) =>
          `${name}: ${isDoneToday ? 'done' : 'still to do'}${streakDays > 0 ? `, ${streakDays}-day streak` : ''}`,
      ),
    ),
    doneCount < habits.length && 'To tick one off, tap it on Today.',
  );
};
