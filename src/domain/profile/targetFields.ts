import type { Validation } from '../numbers';
import type { Profile } from '../records';
import { toDisplayValue, UNITS } from '../units';
import { validateKcalTarget, validateMacroTarget, validateWaterTarget } from './profileChanges';
import type { Targets } from './targets';

const MACRO_TITLES = { proteinG: 'Protein', carbG: 'Carbs', fatG: 'Fat' };

export type TargetField = keyof Targets;

interface TargetDescription {
  title: string;
  /** The entry of `Profile.customTargets` that covers the field. */
  customTarget: Profile['customTargets'][number];
  /** In the unit of `unitSymbol`. */
  value: number;
  unitSymbol: string;
  validate: (text: string) => Validation<Partial<Profile>>;
}

/** How a daily target is shown and edited, in the units of `profile`. */
export function describeTarget(profile: Profile, field: TargetField): TargetDescription {
  const { volume } = UNITS[profile.units];
  switch (field) {
    case 'kcalTarget':
      return {
        title: 'Calories',
        customTarget: 'kcal',
        value: profile.kcalTarget,
        unitSymbol: 'kcal',
        validate: (text) => validateKcalTarget(profile, text),
      };
    case 'waterTargetMl':
      return {
        title: 'Water',
        customTarget: 'water',
        value: toDisplayValue(profile.waterTargetMl, volume),
        unitSymbol: volume.symbol,
        validate: (text) => validateWaterTarget(profile, text, volume),
      };
    default:
      return {
        title: MACRO_TITLES[field],
        customTarget: 'macros',
        value: profile[field],
        unitSymbol: 'g',
        validate: (text) => validateMacroTarget(profile, field, text),
      };
  }
}
