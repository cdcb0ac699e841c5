import type { ReactNode } from 'react';

import { formatNumber, type Validation } from '@/domain/numbers';
import { resetCustomTarget } from '@/domain/profile/profileChanges';
import type { Profile } from '@/domain/records';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

import { NumberSheet } from '../NumberSheet';
import { SheetRow } from './SheetRow';

interface Props {
  title: string;
  target: Profile['customTargets'][number];
  /** In the unit of `suffix`. */
  value: number;
  suffix: string;
  validate: (text: string) => Validation<Partial<Profile>>;
}

/** A daily target that she can set herself, or hand back to Ritu. */
export function TargetRow({ title, target, value, suffix, validate }: Props): ReactNode {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const isCustom = profile.customTargets.includes(target);
  const resetAction = {
    label: 'Let Ritu work it out',
    onPress: () => updateProfile(resetCustomTarget(profile, target), 'Target reset'),
  };
  return (
    <SheetRow
      title={title}
      subtitle={isCustom ? 'Set by you' : undefined}
      value={`${formatNumber(value, 1)} ${suffix}`}
      renderSheet={(onClose) => (
        <NumberSheet
          title={title}
          subtitle="Your own target stays until you reset it."
          initialValue={value}
          suffix={suffix}
          validate={validate}
          secondaryAction={isCustom ? resetAction : undefined}
          onSave={(changes) => updateProfile(changes, 'Target updated')}
          onClose={onClose}
        />
      )}
    />
  );
}
