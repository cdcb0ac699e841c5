import { groupBy, round, sumBy } from 'es-toolkit';

import { MEALS } from '../../food/meals';
import type { Meal } from '../../food/types';
import type { CsvRow } from '../csv';
import type { HistoryBuilder } from '../HistoryBuilder';
import type { WeightUnit } from '../types';
import { toKey } from '../vocabulary';

const MEAL_TOTAL_NAME = 'MyFitnessPal total';

const WEIGHT_COLUMN = /^weight(kgs?|lbs?)?$/;
const KCAL_COLUMNS = ['calories', 'calorieskcal'];
const EXERCISE_COLUMNS = ['exercisecalories', 'kilograms', 'pounds'];
const MACRO_COLUMNS = {
  protein: ['proteing', 'protein'],
  carb: ['carbohydratesg', 'carbohydrates', 'carbsg', 'carbs'],
  fat: ['fatg', 'fat'],
};
const FIBRE_COLUMNS = ['fiber', 'fiberg', 'fibre', 'fibreg'];

function isNutritionHeader(columns: string[]): boolean {
  return columns.includes('meal') && KCAL_COLUMNS.some((column) => columns.includes(column));
}

function isExerciseHeader(columns: string[]): boolean {
  return (
    columns.includes('exercise') && columns.some((column) => EXERCISE_COLUMNS.includes(column))
  );
}

export function isMyFitnessPalHeader(columns: string[]): boolean {
  return (
    isNutritionHeader(columns) ||
    isExerciseHeader(columns) ||
    columns.some((column) => WEIGHT_COLUMN.test(column))
  );
}

/** A meal that the member named herself is a snack. */
function getMeal(row: CsvRow): Meal {
  return MEALS.find((meal) => toKey(row.getText('meal')).startsWith(meal)) ?? 'snack';
}

function sumColumn(rows: CsvRow[], ...columns: string[]): number {
  return round(
    sumBy(rows, (row) => row.getNumber(...columns) || 0),
    1,
  );
}

function addMealTotals(rows: CsvRow[], history: HistoryBuilder): void {
  // An unreadable macronutrient is reported, but the meal keeps its calories.
  const validRows = rows.filter((row) => {
    const hasKcal = Number.isFinite(row.getNumber(...KCAL_COLUMNS));
    const hasInvalidMacro = Object.values(MACRO_COLUMNS).some((columns) =>
      Number.isNaN(row.getNumber(...columns)),
    );
    if (!hasKcal || hasInvalidMacro) history.skipInvalid(row.location);
    return hasKcal;
  });
  for (const mealRows of Object.values(
    groupBy(validRows, (row) => `${row.date}/${getMeal(row)}`),
  )) {
    const firstRow = mealRows[0]!;
    const hasFibre = mealRows.every((row) => Number.isFinite(row.getNumber(...FIBRE_COLUMNS)));
    history.setMealTotal(firstRow.date, {
      foodId: null,
      name: MEAL_TOTAL_NAME,
      grams: null,
      kcal: sumColumn(mealRows, ...KCAL_COLUMNS),
      protein: sumColumn(mealRows, ...MACRO_COLUMNS.protein),
      carb: sumColumn(mealRows, ...MACRO_COLUMNS.carb),
      fat: sumColumn(mealRows, ...MACRO_COLUMNS.fat),
      fibre: hasFibre ? sumColumn(mealRows, ...FIBRE_COLUMNS) : null,
      meal: getMeal(firstRow),
      method: 'quick',
    });
  }
}

function findWeightUnit(text: string): WeightUnit | undefined {
  return /(kg|lb)s?$/.exec(text.toLowerCase())?.[1] as WeightUnit | undefined;
}

function addWeights(rows: CsvRow[], column: string, history: HistoryBuilder): void {
  for (const row of rows) {
    const value = row.getNumber(column);
    const unit = findWeightUnit(row.getText(column)) ?? findWeightUnit(column);
    if (Number.isNaN(value)) history.skipInvalid(row.location);
    else if (value !== null) history.setWeight({ date: row.date, value, unit });
  }
}

/** Parses a nutrition, measurement or exercise summary. */
export function parseMyFitnessPal(
  rows: CsvRow[],
  columns: string[],
  history: HistoryBuilder,
): void {
  if (isExerciseHeader(columns)) {
    if (columns.includes('kilograms')) history.accountWeightUnit = 'kg';
    if (columns.includes('pounds')) history.accountWeightUnit = 'lb';
    history.skipEntries('unsupported', rows.length);
  } else if (isNutritionHeader(columns)) {
    addMealTotals(rows, history);
  } else {
    addWeights(
      rows,
      columns.find((column) => WEIGHT_COLUMN.test(column))!,
      history,
    );
  }
}
