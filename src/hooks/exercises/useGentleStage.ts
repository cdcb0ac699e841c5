import { type GentleStage, getGentleStage } from '@/domain/exercises/constraints';

import { useProfile } from '../useProfile';
import { useToday } from '../useToday';

/** The life stage that restricts the member's training today, if any. */
export function useGentleStage(): GentleStage | null {
  return getGentleStage(useProfile(), useToday());
}
