import {
  formatBullets,
  formatInteger,
  formatList,
  formatOnDay,
  formatWater,
  formatWeight,
} from '../formatting.ts';
import { parseWeightKg } from '../slots/amounts.ts';
import { parseWaterDrunk } from '../slots/volumes.ts';
import { parseDates } from '../slots/calendar.ts';
import { getMealAtHour, parseMeal } from '../slots/keywords.ts';
import { describeAmount, findPortions, sumNutrient } from '../slots/portions.ts';
import {
  createClarification,
  createProposal,
  findDay,
  findSlot,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';

/** Returns the past date that the message names, or today. */
export function findLogDate(turn: Turn): string {
  const date = findSlot(turn, (text) => parseDates(text, turn.today, 'past')[0]);
  return date && date < turn.today ? date : turn.today;
}

export const proposeWaterLog: Skill = (turn) => {
  const ml = findSlot(turn, parseWaterDrunk);
  if (ml === undefined)
    return createClarification('How much water did you drink, in glasses, ml or litres?');
  const date = findLogDate(turn);
  const goalMl = turn.context.profile?.waterTargetMl;
  const totalMl = (findDay(turn, date)?.waterMl ?? 0) + ml;
  return createProposal(
    { type: 'log_water', ml, date },
    joinSentences(
      `Tap Apply to log **${formatWater(turn, ml)}** of water ${formatOnDay(turn, date)}.`,
      goalMl !== undefined &&
        `That makes ${formatWater(turn, totalMl)} of your ${formatWater(turn, goalMl)} goal${totalMl >= goalMl ? ', so you’ve reached it' : ''}.`,
    ),
  );
};

export const proposeWeightLog: Skill = (turn) => {
  const defaultUnit = turn.context.profile?.units === 'imperial' ? 'lb' : 'kg';
  const kg = findSlot(turn, (text) => parseWeightKg(text, defaultUnit));
  if (kg === undefined) return createClarification('What weight should I log, in kg or lb?');
  const date = findLogDate(turn);
  const latest = turn.context.weight;
  return createProposal(
    { type: 'log_weight', kg, date },
    joinSentences(
      `Tap Apply to log your weight as **${formatWeight(turn, kg)}** ${formatOnDay(turn, date)}.`,
      latest &&
        `Your last entry was ${formatWeight(turn, latest.latestKg)}. Single days move with water, so go by the trend.`,
    ),
  );
};

export const proposeFoodLog: Skill = async (turn) => {
  const { portions, unknownNames } = await findPortions(turn);
  const missingText =
    unknownNames.length > 0 &&
    `I couldn't find ${formatList(unknownNames.map((name) => `“${name}”`))} in the food list.`;
  if (portions.length === 0) {
    return createClarification(
      joinSentences(missingText, 'What did you eat, and roughly how much?'),
    );
  }
  const meal = findSlot(turn, parseMeal) ?? getMealAtHour(turn.hour);
  const date = findLogDate(turn);
  return createProposal(
    { type: 'log_food', items: portions, meal, date },
    `Here's your ${meal} ${formatOnDay(turn, date)}, about **${formatInteger(sumNutrient(portions, 'kcal'))} kcal** with ${formatInteger(sumNutrient(portions, 'protein'))} g of protein:`,
    formatBullets(
      portions.map(
        (portion) =>
          `${portion.name} (${describeAmount(portion)}): ${formatInteger(portion.kcal)} kcal`,
      ),
    ),
    joinSentences(missingText, 'Tap Apply to log it.'),
  );
};
