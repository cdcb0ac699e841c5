import { useServices } from '@/core/services/ServicesProvider';
import type { LocalDate } from '@/domain/dates';
import { formatQuantity } from '@/domain/units';
import { createWaterLog } from '@/domain/water';

import { useUnits } from './useProfile';
import { useSaveRecords } from './useSaveRecords';

/** Logs `ml` on `date`, or else today, with Undo. Resolves to whether it was saved. */
export function useLogWater(date?: LocalDate): (ml: number) => Promise<boolean> {
  const { clock, cryptography } = useServices();
  const { volume } = useUnits();
  const saveRecords = useSaveRecords();
  return (ml) =>
    saveRecords(
      [createWaterLog(cryptography.createUuid(), ml, clock.now(), date)],
      `Added ${formatQuantity(ml, volume)} of water`,
    );
}
