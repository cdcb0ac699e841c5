import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { Nutrients } from '@/domain/food/nutrients';
import { formatNumber } from '@/domain/numbers';

import { Row } from '../Layout';
import { Statistic } from '../Statistic';

const COLUMNS = [
  { nutrient: 'kcal', label: 'kcal', color: 'primary' },
  { nutrient: 'protein', label: 'Protein', color: 'protein' },
  { nutrient: 'carb', label: 'Carbs', color: 'carb' },
  { nutrient: 'fat', label: 'Fat', color: 'fat' },
] as const;

/** Energy and macros to one decimal, or dashes while `nutrients` is undefined. */
export function NutrientSummary({ nutrients }: { nutrients: Nutrients | undefined }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      {COLUMNS.map(({ nutrient, label, color }) => (
        <Statistic
          key={nutrient}
          label={label}
          dotColor={color}
          value={nutrients ? formatNumber(nutrients[nutrient], 1) : '–'}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.card },
});
