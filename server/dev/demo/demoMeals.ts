import type { Food } from '../../src/features/foods/schemas.ts';
import { createInstant, type DemoDay, type DemoRecord, pickItem } from './demoDay.ts';

/** The number of typical servings of each food id. */
type Menu = Record<string, number>;

const MENUS: Record<string, { time: string; menus: Menu[] }> = {
  breakfast: {
    time: '08:30',
    menus: [
      { poha: 1, 'masala-chai': 1, 'usda-09040': 1 },
      { idli: 3, sambar: 1, 'masala-chai': 1 },
      { 'besan-chilla': 2, 'usda-01116': 1, 'masala-chai': 1 },
    ],
  },
  lunch: {
    time: '13:15',
    menus: [
      { roti: 2, 'dal-tadka': 1, 'palak-paneer': 1 },
      { 'usda-20445': 1, 'rajma-masala': 1.5, 'cucumber-raita': 1 },
      { roti: 2, 'chana-masala': 1, 'usda-01116': 1 },
    ],
  },
  snack: {
    time: '17:00',
    menus: [
      { 'usda-09003': 1, 'masala-chai': 1 },
      { 'sprouts-salad': 1, 'masala-chai': 1 },
    ],
  },
  dinner: {
    time: '20:15',
    menus: [
      { roti: 2, 'paneer-bhurji': 1, 'cucumber-raita': 1 },
      { roti: 2, 'bhindi-masala': 1, 'dal-tadka': 1 },
      { 'veg-pulao': 1, 'cucumber-raita': 1, 'dal-tadka': 1 },
    ],
  },
};

export const DEMO_FOOD_IDS = Object.values(MENUS).flatMap(({ menus }) =>
  menus.flatMap(Object.keys),
);

function createPortion(food: Food, servingCount: number): object {
  const unit = food.servingUnits[0]!;
  const grams = unit.grams * servingCount;
  const nutrients = Object.entries(food.per100g).map(([name, value]) => [
    name,
    value == null ? null : Math.round((value * grams) / 10) / 10,
  ]);
  return { foodId: food.id, name: food.name, grams, unit, ...Object.fromEntries(nutrients) };
}

/** Today has breakfast and lunch only, so there is something left to log. */
export function createFoodLogs(day: DemoDay, foods: Food[]): DemoRecord[] {
  const meals = Object.entries(MENUS).slice(0, day.daysAgo === 0 ? 2 : undefined);
  return meals.flatMap(([meal, { time, menus }]) => {
    const menu = pickItem(day, meal, menus);
    return foods
      .filter((food) => food.id in menu)
      .map((food) => ({
        type: 'foodLog',
        id: `demo-${day.date}-${meal}-${food.id}`,
        date: day.date,
        data: {
          ...createPortion(food, menu[food.id]!),
          meal,
          method: 'search',
          loggedAt: createInstant(day, time),
        },
      }));
  });
}
