import { describe, expect, it } from 'vitest';

import { normalizeText } from '../understanding/normalization.ts';
import { parseKcal, parseWeightKg } from './amounts.ts';
import { parseWaterDrunk, parseWaterGoal } from './volumes.ts';
import { parseDates, parseTime } from './calendar.ts';
import { parseFoodMentions } from './foodMentions.ts';
import { parseReminderTask } from './habitNames.ts';
import { parseNutrient } from './keywords.ts';

const WEDNESDAY = '2026-06-10';

describe('parseWaterDrunk', () => {
  it.each([
    ['had 2 glasses', 500],
    ['a glass of water', 250],
    ['half a litre', 500],
    ['one and a half litres', 1500],
    ['do glass pani piya', 500],
    ['dedh litre', 1500],
    ['two 750ml bottles', 1500],
    ['a 1l bottle', 1000],
    ['a bottle and 2 glasses', 1000],
    ['2 bottles of water, 600 ml each', 1200],
    ['seven fifty ml', 750],
    ['3 bottles, and my bottle is 700 ml', 2100],
    ['a litre and a half', 1500],
    ['three quarters of a litre', 750],
    ['16 oz', 473],
    ['not 2 glasses, 3 glasses', 750],
    ['300 ml at 4 pm', 300],
  ])('reads "%s" as %i ml', (text, expectedMl) => {
    expect(parseWaterDrunk(normalizeText(text))).toBe(expectedMl);
  });
});

describe('parseWaterGoal', () => {
  it.each([
    ['Set water goal 3,000 ml', { amount: 3000 }],
    ['water goal 2,5 l', { amount: 2500 }],
    ['goal 2,400ml', { amount: 2400 }],
    ['make it 3', { amount: 3000 }],
    ['from 2 litres to 10 glasses', { amount: 2500 }],
    ['pani ka goal dhai litre kar do', { amount: 2500 }],
    ['3 litres is too much, bring it down to 2', { amount: 2000 }],
    ['one more glass a day', { amount: 250, direction: 1 }],
    ['2 litres was never enough so lets do 2.6', { amount: 2600 }],
    ['make it 2 litres, i never reach 3', { amount: 2000 }],
    ['lower it by 500 ml', { amount: 500, direction: -1 }],
  ])('reads "%s"', (text, expectedChange) => {
    expect(parseWaterGoal(normalizeText(text))).toEqual(expectedChange);
  });
});

describe('parseKcal', () => {
  it.each([
    ['eighteen hundred calories', 1800],
    ['1.6k kcal', 1600],
    ['sixteen fifty', 1650],
    ['make it 1900, 1400 is too less', 1900],
    ['one thousand seven hundred and fifty', 1750],
    ['1700kcal instead of 1500', 1700],
  ])('reads "%s" as %i kcal', (text, expectedKcal) => {
    expect(parseKcal(normalizeText(text))).toEqual({ amount: expectedKcal });
  });
});

describe('parseWeightKg', () => {
  it.each([
    ['64,5', 64.5],
    ['sixty four point five kilos', 64.5],
    ['150 lbs', 68],
    ['10 stone 4', 65.3],
    ['down 2 kg to 64', 64],
  ])('reads "%s" as %f kg', (text, expectedKg) => {
    expect(parseWeightKg(normalizeText(text), 'kg')).toBe(expectedKg);
  });

  it("reads a bare number in the member's unit", () => {
    expect(parseWeightKg('i weigh 150', 'lb')).toBe(68.04);
  });
});

describe('parseTime', () => {
  it.each([
    ['at 6:30 pm', '18:30'],
    ['7.15am', '07:15'],
    ['at 12 am', '00:00'],
    ['at noon', '12:00'],
    ['21:30', '21:30'],
    ['at eight thirty in the evening', '20:30'],
    ['quarter to 8 in the morning', '07:45'],
    ['shaam saade saat baje', '19:30'],
    ['drink 2 glasses at 11', '11:00'],
    ['it is at 6 am, move it to 8:15 am', '08:15'],
    ['at 25', undefined],
  ])('reads "%s" as %s', (text, expectedTime) => {
    expect(parseTime(normalizeText(text))).toBe(expectedTime);
  });
});

describe('parseDates', () => {
  it('reads a weekday as the last one in the past tense', () => {
    expect(parseDates('on monday', WEDNESDAY, 'past')).toEqual(['2026-06-08']);
  });

  it('lists future dates in the order of the text', () => {
    expect(parseDates('monday to kal', WEDNESDAY, 'future')).toEqual(['2026-06-15', '2026-06-11']);
  });
});

describe('parseReminderTask', () => {
  it.each([
    ['remind me to take my iron tablet at 9:30 pm every day', 'Take my iron tablet'],
    ['remind me at eight in the morning to meditate', 'Meditate'],
    ['set a reminder for journaling on mondays at 7pm please', 'Journaling'],
    ['set a reminder for 7 pm', undefined],
  ])('reads "%s" as %s', (text, expectedTask) => {
    expect(parseReminderTask(normalizeText(text))).toBe(expectedTask);
  });
});

describe('parseFoodMentions', () => {
  it('splits several foods, each with its quantity and unit', () => {
    expect(parseFoodMentions('i had teen roti 1 katori dal and curd for lunch')).toMatchObject([
      { words: ['roti'], quantity: 3 },
      { words: ['dal'], quantity: 1, unit: { label: 'katori' } },
      { words: ['curd'] },
    ]);
  });

  it('reads an amount that follows the name', () => {
    expect(parseFoodMentions('paneer 100 g')).toMatchObject([
      { words: ['paneer'], quantity: 100, unit: { label: 'g' } },
    ]);
  });

  it('leaves out a food that was not eaten', () => {
    expect(parseFoodMentions('no rice, just dal')).toEqual([{ words: ['dal'] }]);
  });
});

describe('parseNutrient', () => {
  it('reads the fat of a food', () => {
    expect(parseNutrient('fat in paneer')).toBe('fat');
  });

  it.each(['is rice bad for fat loss', 'does beer add belly fat'])('finds none in "%s"', (text) => {
    expect(parseNutrient(text)).toBeUndefined();
  });
});
