import type { LocalDate } from '../dates';
import type { Profile } from '../records';
import { hasKcalDeficit } from './targets';

const RATES_BY_UNITS = {
  metric: { protein: '1.6 g for each kg', water: '35 ml for each kg' },
  imperial: { protein: 'about 0.7 g for each lb', water: 'About half a fl oz for each lb' },
};

/** How each computed target is derived for `profile`, in her units. */
export function explainTargets(
  profile: Profile,
  today: LocalDate,
): Record<Profile['customTargets'][number], string> {
  const { protein, water } = RATES_BY_UNITS[profile.units];
  const deficit = hasKcalDeficit(profile, today) ? ', minus 400 kcal for weight loss' : '';
  return {
    kcal: `Ritu works it out from your age, height, weight and activity${deficit}. It is never under 1,200.`,
    macros: `Protein is ${protein} you weigh, fat is a quarter of your calories, and carbs are the rest.`,
    water: `${water} you weigh, rounded to a whole glass.`,
  };
}
