import type { ReactNode } from 'react';

import type { Profile } from '@/domain/records';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

import { type Option, OptionList } from '../OptionList';
import { Sheet } from '../Sheet';
import { SheetRow } from './SheetRow';

type ChoiceField = 'goal' | 'activity' | 'fitnessLevel' | 'place' | 'diet';

interface Props<Field extends ChoiceField> {
  title: string;
  field: Field;
  options: Option<Profile[Field]>[];
}

/** A profile field with a fixed set of answers. */
export function ChoiceRow<Field extends ChoiceField>({
  title,
  field,
  options,
}: Props<Field>): ReactNode {
  const value = useProfile()[field];
  const updateProfile = useUpdateProfile();
  return (
    <SheetRow
      title={title}
      value={options.find((option) => option.value === value)?.label}
      renderSheet={(onClose) => (
        <Sheet title={title} onClose={onClose}>
          <OptionList
            options={options}
            value={value}
            onChange={async (newValue) => {
              if (await updateProfile({ [field]: newValue }, `${title} updated`)) onClose();
            }}
          />
        </Sheet>
      )}
    />
  );
}
