import type { Turn } from '../turn.ts';
import type { Utterance, UtteranceParser } from './analyzer.ts';

/** "No" alone also excludes a food ("dal, no rice"), so it needs a number or a second marker. */
const CORRECTION_MARKER =
  /(?<=\w)[,.!\s-]+(?:(?:(?:no|oh|wait),? )*(?:sorry|oops|(?<=[,.] |no |wait )actually|i meant?|no wait|(?<=[,.] )wait|scratch that|no,? make (?:it|that))\b|no,? (?=\d))[,\s]*(?:no\b[,\s]*)?(?:(?:make (?:it|that)|it was|it is|its|i had|i meant?) )?(?=\w)/;

/**
 * Splits "200 ml, actually make that 350" into the correction and the text before it, newest
 * first, so that skills read the correction as they read a follow-up.
 */
export function splitCorrection(
  utterance: Utterance,
  parseUtterance: UtteranceParser,
): Turn['utterances'] {
  const [original = '', ...corrections] = utterance.literalText.split(CORRECTION_MARKER);
  const correction = corrections.at(-1);
  return correction ? [parseUtterance(correction), parseUtterance(original)] : [utterance];
}
