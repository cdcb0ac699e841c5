import { press, typeText } from './renderApp';

export async function chooseOption(label: string) {
  await press(new RegExp(`^${label}`), 'radio');
  await press('Continue');
}

export async function enterNumber(label: string, text: string) {
  await typeText(label, text);
  await press('Continue');
}

/** Answers every question as a 30-year-old of 165 cm and 70 kg, and stops at her targets. */
export async function answerQuestions() {
  await chooseOption('Lose weight');
  await enterNumber('Birth year', '1997');
  await enterNumber('Height', '165');
  await enterNumber('Weight', '70');
  await enterNumber('Target weight', '64');
  await chooseOption('Moderately active');
  await chooseOption('Beginner');
  await chooseOption('At the gym');
  await chooseOption('Vegan');
  await chooseOption('No periods');
  await chooseOption('Not now');
}

export async function acceptDisclaimer() {
  await press('Continue');
  await press('I understand', 'checkbox');
  await press('Continue');
}

export async function submitSignInCode(code: string) {
  await typeText('E-mail address', 'member@example.com');
  await press('Send code');
  await typeText('Six-digit code', code);
}
