import { expect, type Page } from '@playwright/test';

import { addDays } from '@/domain/dates';
import { createQuickPortion } from '@/domain/food/foodLogs';
import type { RecordChange } from '@/domain/records';

import { createFood, createFoodLog, createPortionLog } from '../../test/fixtures/food';
import { getToday, openMemberApp, openTab } from './app';

export const POHA = createFood('Poha', 161, { servingUnits: [{ label: 'plate', grams: 200 }] });
const CHAI = createFood('Masala chai', 60, { servingUnits: [{ label: 'cup', grams: 150 }] });
export const ROTI = createFood('Roti', 297, { servingUnits: [{ label: 'medium', grams: 40 }] });
export const DAL = createFood('Dal tadka', 112, {
  per100g: { kcal: 112, protein: 5.8, carb: 14.9, fat: 3.3, fibre: 3.1, ironMg: 1.4 },
});
export const PANEER = createFood('Palak paneer with extra spinach and less cream', 177);
export const RAJMA = createFood('Rajma', 128);

export function createDiary() {
  const today = getToday();
  return [
    createFoodLog(addDays(today, -1), 'dinner', RAJMA, 225),
    createFoodLog(addDays(today, -1), 'dinner', ROTI, 80),
    createFoodLog(today, 'breakfast', POHA, 200),
    createFoodLog(today, 'breakfast', CHAI),
    createFoodLog(today, 'lunch', ROTI, 80),
    createFoodLog(today, 'lunch', DAL),
    createFoodLog(today, 'lunch', PANEER),
    createPortionLog(today, 'snack', createQuickPortion(150)),
  ];
}

export async function openDiary(page: Page, records: RecordChange[] = createDiary()) {
  await openMemberApp(page, { records });
  await openTab(page, 'Food');
}

export function closeSheet(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

/** Answers the requests that match `url` in place of the server. */
export function setResponse(page: Page, url: string, status: number, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(url, (route) => route.fulfill({ status, json, headers }));
}

export function waitForUndoToExpire(page: Page) {
  return expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
}
