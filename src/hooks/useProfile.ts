import { createProfileChange } from '@/domain/profile/profileChanges';
import type { Profile } from '@/domain/records';
import { UNITS, type Units } from '@/domain/units';

import { useRecords } from './useRecords';
import { useSaveRecords } from './useSaveRecords';
import { useToday } from './useToday';

/** For the screens behind the profile gate, where the profile always exists. */
export function useProfile(): Profile {
  const profile = useRecords('profile')?.[0];
  if (!profile) throw new Error('useProfile was called before the profile record existed');
  return profile.data;
}

/** Saves `changes` with recomputed targets; see `useSaveRecords` for `confirmation`. */
export function useUpdateProfile(): (
  changes: Partial<Profile>,
  confirmation?: string,
) => Promise<boolean> {
  const profile = useProfile();
  const today = useToday();
  const saveRecords = useSaveRecords();
  return (changes, confirmation) =>
    saveRecords([createProfileChange(profile, changes, today)], confirmation);
}

export function useUnits(): Units {
  return UNITS[useProfile().units];
}
