import type { OnboardingStep } from '@/domain/onboarding/draft';

export const QUESTIONS: Record<OnboardingStep, { title: string; text: string }> = {
  goal: { title: 'What matters most to you right now?', text: 'You can change this at any time.' },
  birthYear: {
    title: 'Which year were you born?',
    text: 'Your age helps set how much energy you need.',
  },
  height: { title: 'How tall are you?', text: 'Use whichever units you think in.' },
  weight: {
    title: 'What do you weigh today?',
    text: 'A close guess is fine. It sets your daily targets.',
  },
  targetWeight: {
    title: 'Is there a weight you’re aiming for?',
    text: 'Ritu works towards it gently, and stops there.',
  },
  activity: { title: 'How active is a usual week?', text: 'Count work, chores and exercise.' },
  fitnessLevel: {
    title: 'How would you describe your fitness?',
    text: 'Your plan starts here and grows with you.',
  },
  place: { title: 'Where will you work out?', text: 'Your plan only uses what you have.' },
  equipment: {
    title: 'Any equipment at home?',
    text: 'Optional. A mat and a chair are all you need to start.',
  },
  diet: { title: 'How do you eat?', text: 'Foods and meal ideas that suit you come first.' },
  lifeStage: {
    title: 'Which of these fits you now?',
    text: 'Optional. It changes predictions, workouts and targets.',
  },
  lastPeriod: {
    title: 'When did your last period start?',
    text: 'Optional. One date is enough for a first estimate.',
  },
  cycleLength: {
    title: 'How long is your usual cycle?',
    text: 'Optional. Count from the first day of one period to the first day of the next.',
  },
  reminders: {
    title: 'Would you like reminders?',
    text: 'For water, meals, workouts and your period. They don’t mention your period on the lock screen unless you ask.',
  },
  targets: {
    title: 'Your daily targets',
    text: 'Worked out from your answers. They follow your weight, and you can set your own.',
  },
  disclaimer: { title: 'Before you start', text: 'A few things to know about Ritu’s guidance.' },
};
