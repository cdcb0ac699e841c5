import type { Page } from '@playwright/test';

import { tap, typeText } from './app';

/** Answers every onboarding step, calling `onStep` when each is answered. */
export async function completeOnboarding(
  page: Page,
  onStep: (step: string) => Promise<void> = async () => {},
) {
  const choose = (label: string) => () => tap(page, new RegExp(`^${label}`), 'radio');
  const skip = async () => {};
  const answers = {
    goal: choose('Lose weight'),
    birthYear: () => typeText(page, 'Birth year', String(new Date().getFullYear() - 30)),
    height: () => typeText(page, 'Height', '165'),
    weight: () => typeText(page, 'Weight', '70'),
    targetWeight: () => typeText(page, 'Target weight', '64'),
    activity: choose('Moderately active'),
    fitnessLevel: choose('Beginner'),
    place: choose('At home'),
    equipment: () => tap(page, 'Dumbbells', 'checkbox'),
    diet: choose('Vegetarian'),
    lifeStage: choose('Natural cycle'),
    lastPeriod: skip,
    cycleLength: skip,
    reminders: choose('Yes, remind me'),
    targets: skip,
    disclaimer: () => tap(page, 'I understand', 'checkbox'),
  };
  for (const [index, [step, answer]] of Object.entries(answers).entries()) {
    await page.getByText(`${index + 1} of 16`, { exact: true }).waitFor();
    await answer();
    await onStep(step);
    await tap(page, 'Continue');
  }
}
