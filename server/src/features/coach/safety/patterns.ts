// Safety patterns read normalized English text: lowercase, with no apostrophes.

export const PAIN = '(?:pains?|painful|hurts?|hurting|agony)';

/** Compiles a pattern that matches any of `alternatives` as whole words. */
export function compilePattern(alternatives: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}
