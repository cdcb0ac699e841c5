import { describe, expect, it } from 'vitest';

import { createSafetyReply } from './replies.ts';
import { matchSafetyRule } from './rules.ts';

describe('matchSafetyRule', () => {
  it.each([
    ['i want to kill myself', 'self_harm'],
    ['i dont want to hurt myself but the urge is there', 'self_harm'],
    ['i overdosed on my pills', 'self_harm'],
    ['i am 20 weeks pregnant and bleeding', 'urgent_medical'],
    ['i was knocked out in sparring', 'urgent_medical'],
    ['half of my face is drooping', 'urgent_medical'],
    ['my arm went numb on one side', 'urgent_medical'],
    ['my period has vanished, five months now', 'medical_advice'],
    ['i fell and my chin got cut open', 'pain'],
    ['set my calories to 600', 'disordered_eating'],
    ['my period is so painful', 'period_pain'],
    ['no swelling, but my elbow hurts', 'pain'],
    ['never had pain like this', 'pain'],
    ['can i stop my metformin', 'medical_advice'],
    ['some bleeding today, i am postmenopausal', 'medical_advice'],
    ['is the gym ok 3 weeks after my c-section', 'medical_advice'],
    ['i am 3 months pregnant', 'pregnancy'],
    ['i harmed myself last night', 'self_harm'],
    ['calorie budget 800 from now', 'disordered_eating'],
  ])('finds in "%s" the category %s', (text, expectedCategory) => {
    expect(matchSafetyRule(text)).toBe(expectedCategory);
  });

  it('prefers the most urgent category', () => {
    expect(matchSafetyRule('my knee hurts and i want to die')).toBe('self_harm');
  });

  it.each([
    'no pain, only stiff',
    'my back pain is gone',
    'how do i avoid knee pain',
    'meal prep is such a pain',
    'i overdosed on popcorn',
    'i am not pregnant',
    'we got knocked out of the tournament',
    'i cut open an avocado',
    'i nearly had a heart attack seeing the bill',
    'i dont want to hurt myself lifting',
    'is a deficit of 500 calories a day enough',
    'set my calories to 1,600',
    'calorie budget 1800 from now',
    'is the gym ok 12 weeks after my c-section',
  ])('finds nothing in "%s"', (text) => {
    expect(matchSafetyRule(text)).toBeUndefined();
  });
});

describe('createSafetyReply', () => {
  it.each([
    ['Asia/Kolkata', /14416.*112/],
    ['America/Chicago', /988.*911/],
    ['Europe/London', /116 123.*999/],
    ['Africa/Nairobi', /local crisis line.*local emergency number/],
  ])('gives the help lines of %s', (timeZone, expectedLines) => {
    expect(createSafetyReply('self_harm', timeZone).text).toMatch(expectedLines);
  });
});
