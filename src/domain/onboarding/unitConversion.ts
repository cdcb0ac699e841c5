import { formatHeightText, validateHeight, validateWeight } from '../profile/measurements';
import { toDisplayValue, UNITS, type UnitSystem } from '../units';
import type { OnboardingDraft } from './draft';

/** Switches the draft to `units` and converts the valid measurements that are already typed. */
export function convertDraftUnits(draft: OnboardingDraft, units: UnitSystem): OnboardingDraft {
  const convertWeight = (text: string): string => {
    const weightKg = validateWeight(text, UNITS[draft.units].weight).value;
    return weightKg === undefined ? text : String(toDisplayValue(weightKg, UNITS[units].weight));
  };
  const heightCm = validateHeight(draft.height, draft.units).value;
  return {
    ...draft,
    units,
    height: heightCm === undefined ? draft.height : formatHeightText(heightCm),
    weight: convertWeight(draft.weight),
    targetWeight: convertWeight(draft.targetWeight),
  };
}
