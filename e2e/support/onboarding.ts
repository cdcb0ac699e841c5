import type { Page } from '@playwright/test';

import { tap, typeText } from './app';

/** Answers every onboarding step, calling `onStep` when each is answered. */
export async function completeOnboarding(
  page: Page,
  onStep: (step: string) => Promise<void> = async () => {},
) {
  const chooseOption = (label: string) => () => tap(page, new RegExp(`^${label}`), 'radio');
  const skipStep = async () => {};
  const answers = {
    goal: chooseOption('Lose weight'),
    birthYear: () => typeText(page, 'Birth year', String(new Date().getFullYear() - 30)),
    height: () => typeText(page, 'Height', '165'),
    weight: () => typeText(page, 'Weight', '70'),
    targetWeight: () => typeText(page, 'Target weight', '64'),
    activity: chooseOption('Moderately active'),
    fitnessLevel: chooseOption('Beginner'),
    place: chooseOption('At home'),
    equipment: () => tap(page, 'Dumbbells', 'checkbox'),
    diet: chooseOption('Vegetarian'),
    lifeStage: chooseOption('Natural cycle'),
    lastPeriod: skipStep,
    cycleLength: skipStep,
    reminders: chooseOption('Yes, remind me'),
    targets: () => page.getByText('kcal a day').waitFor(),
    disclaimer: () => tap(page, 'I understand', 'checkbox'),
  };
  for (const [index, [step, answer]] of Object.entries(answers).entries()) {
    await page.getByText(`${index + 1} of 16`, { exact: true }).waitFor();
    await answer();
    await onStep(step);
    await tap(page, answer === skipStep ? 'Skip' : 'Continue');
  }
}
