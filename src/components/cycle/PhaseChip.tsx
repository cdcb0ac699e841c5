import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getChipLabel } from '@/domain/cycle/overview';
import { useCycle } from '@/hooks/cycle/useCycle';

import { Chip } from '../Chip';
import { SEGMENT_TONES } from './segmentTones';

/** Today's cycle day and phase; nothing when there is no cycle in progress. */
export function PhaseChip(): ReactNode {
  const navigation = useNavigation();
  const analysis = useCycle();
  const label = analysis && getChipLabel(analysis);
  if (!label) return null;
  return (
    <Chip
      icon="moon"
      label={label}
      tone={analysis.phase ? SEGMENT_TONES[analysis.phase] : 'neutral'}
      accessibilityHint="Opens your cycle"
      onPress={() => navigation.navigate('Tabs', { screen: 'Cycle' })}
    />
  );
}
