import { skipToken, useQuery } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import { useServices } from '@/core/services/ServicesProvider';
import { mergeUnits } from '@/domain/food/portions';
import type { Food, ServingUnit } from '@/domain/food/types';

import { useRecords } from '../useRecords';
import { useSaveRecords } from '../useSaveRecords';

interface ServingUnits {
  units: ServingUnit[];
  /** Saves a serving size of her own, replacing one with the same label. */
  saveUnit: (unit: ServingUnit) => Promise<boolean>;
}

/** Her own serving sizes for `food`, then its standard ones. */
export function useServingUnits(food: Food): ServingUnits {
  const { api } = useMember();
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const ownSizes = useRecords('servingSize')?.filter(({ data }) => data.foodId === food.id) ?? [];
  const customFood = useRecords('food')?.find((record) => record.id === food.id);

  // A food that is restored from a diary entry has no region, and only the unit of that entry.
  const incompleteFoodId = food.region === undefined && food.source !== 'member' ? food.id : null;
  const { data: catalogueFood } = useQuery({
    queryKey: ['food', 'item', incompleteFoodId],
    queryFn: incompleteFoodId
      ? () => api.request('get', '/food/items/{id}', { path: { id: incompleteFoodId } })
      : skipToken,
    staleTime: Infinity,
  });

  function saveUnit(unit: ServingUnit): Promise<boolean> {
    const label = unit.label.toLowerCase();
    const replacedSize = ownSizes.find(({ data }) => data.label.toLowerCase() === label);
    const id = replacedSize?.id ?? cryptography.createUuid();
    const data = { ...unit, foodId: food.id!, foodName: food.name };
    return saveRecords([{ type: 'servingSize', id, date: null, data }]);
  }

  const units = mergeUnits(
    ownSizes.map(({ data: { label, grams } }) => ({ label, grams })),
    food.servingUnits,
    (customFood?.data ?? catalogueFood)?.servingUnits ?? [],
  );
  return { units, saveUnit };
}
