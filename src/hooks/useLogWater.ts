import { useServices } from '@/core/services/ServicesProvider';
import { formatQuantity } from '@/domain/units';
import { createWaterLog } from '@/domain/water';

import { useUnits } from './useProfile';
import { useSaveRecords } from './useSaveRecords';

/** Logs `ml` at the current time, with Undo. Resolves to whether it was saved. */
export function useLogWater(): (ml: number) => Promise<boolean> {
  const { clock, cryptography } = useServices();
  const { volume } = useUnits();
  const saveRecords = useSaveRecords();
  return (ml) =>
    saveRecords(
      [createWaterLog(cryptography.createUuid(), ml, clock.now())],
      `Added ${formatQuantity(ml, volume)} of water`,
    );
}
