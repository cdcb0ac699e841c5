import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RECOVERY_LABELS } from '@/domain/recovery/assessment';
import { useRecovery } from '@/hooks/recovery/useRecovery';

import { Chip } from '../Chip';
import { LEVEL_APPEARANCES } from './recoveryAppearance';

/** Today's recovery level; nothing when there is no data. */
export function RecoveryChip(): ReactNode {
  const navigation = useNavigation();
  const recovery = useRecovery();
  if (!recovery) return null;
  return (
    <Chip
      {...LEVEL_APPEARANCES[recovery.level]}
      label={RECOVERY_LABELS[recovery.level]}
      accessibilityHint="Opens your recovery"
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}
