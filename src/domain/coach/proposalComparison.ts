import type { LocalDate } from '../dates';
import { formatNumber } from '../numbers';
import type { Profile } from '../records';
import { formatQuantity, UNITS } from '../units';
import type { Proposal } from './proposals';

export interface Comparison {
  before: string;
  after: string;
}

interface CurrentState {
  profile: Profile;
  /** The pending workout of `date`, with its length as planned and when made lighter. */
  findWorkout: (
    date: LocalDate,
  ) => { title: string; minutes: number; lightMinutes: number } | undefined;
}

/** The value that `proposal` would replace, beside the new one. Undefined if it replaces none. */
export function compareProposal(
  proposal: Proposal,
  { profile, findWorkout }: CurrentState,
): Comparison | undefined {
  if (proposal.type === 'set_water_goal') {
    const { volume } = UNITS[profile.units];
    return {
      before: formatQuantity(profile.waterTargetMl, volume),
      after: formatQuantity(proposal.ml, volume),
    };
  }
  if (proposal.type === 'set_kcal_target') {
    return {
      before: `${formatNumber(profile.kcalTarget)} kcal`,
      after: `${formatNumber(proposal.kcal)} kcal`,
    };
  }
  if (proposal.type !== 'change_plan') return undefined;

  const { change } = proposal;
  if (change.kind !== 'lighten_day' && change.kind !== 'skip_day') return undefined;
  const workout = findWorkout(change.date);
  return (
    workout && {
      before: `${workout.title} · ${workout.minutes} min`,
      after: change.kind === 'skip_day' ? 'Rest' : `Lighter · ${workout.lightMinutes} min`,
    }
  );
}
