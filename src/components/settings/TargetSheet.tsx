import type { ReactNode } from 'react';

import { resetCustomTarget } from '@/domain/profile/profileChanges';
import { describeTarget, type TargetField } from '@/domain/profile/targetFields';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

import { NumberSheet } from '../NumberSheet';

interface Props {
  field: TargetField;
  onClose: () => void;
}

/** Sets a daily target of her own, or resets it to the computed one. */
export function TargetSheet({ field, onClose }: Props): ReactNode {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { title, customTarget, value, unitSymbol, validate } = describeTarget(profile, field);
  const resetAction = {
    label: 'Let Ritu work it out',
    onPress: () => updateProfile(resetCustomTarget(profile, customTarget), 'Target reset'),
  };
  return (
    <NumberSheet
      title={`Daily ${title.toLowerCase()}`}
      subtitle="Your own target stays until you reset it."
      initialValue={value}
      suffix={unitSymbol}
      validate={validate}
      secondaryAction={profile.customTargets.includes(customTarget) ? resetAction : undefined}
      onSave={(changes) => updateProfile(changes, 'Target updated')}
      onClose={onClose}
    />
  );
}
