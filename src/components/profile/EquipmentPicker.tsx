import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { EQUIPMENT_LABELS, HOME_EQUIPMENT } from '@/domain/equipment';
import type { Profile } from '@/domain/records';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface Props {
  value: Profile['equipment'];
  onChange: (equipment: Profile['equipment']) => void;
}

export function EquipmentPicker({ value, onChange }: Props): ReactNode {
  return (
    <ChipGroup>
      {HOME_EQUIPMENT.map((item) => (
        <Chip
          key={item}
          label={EQUIPMENT_LABELS[item]}
          icon={value.includes(item) ? 'checkmark' : undefined}
          isSelected={value.includes(item)}
          onPress={() => onChange(xor(value, [item]))}
        />
      ))}
    </ChipGroup>
  );
}
