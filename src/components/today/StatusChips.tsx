import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ChipGroup } from '../ChipGroup';
import { PhaseChip } from '../cycle/PhaseChip';
import { RecoveryChip } from '../recovery/RecoveryChip';

export function StatusChips(): ReactNode {
  return (
    <View style={styles.row}>
      <ChipGroup>
        <PhaseChip />
        <RecoveryChip />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' tap targets already add space above and below.
  row: { marginVertical: -SPACING.xs },
});
