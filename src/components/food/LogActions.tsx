import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { LocalDate } from '@/domain/dates';
import { suggestMeal } from '@/domain/food/meals';
import { useClockValue } from '@/hooks/useToday';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { LogCaloriesSheet } from './LogCaloriesSheet';

interface TileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  /** Keeps a long label on one line on a narrow phone. */
  minWidth?: number;
  onPress: () => void;
}

function ActionTile(props: TileProps): ReactNode {
  const { icon, label, accessibilityLabel, isPrimary, minWidth, onPress } = props;
  const { colors } = useTheme();
  const color = isPrimary ? 'onPrimary' : 'text';
  const primaryStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <Card
      gap="xs"
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.tile, { minWidth }, isPrimary && primaryStyle]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} align="center" maxScale={1.1}>
        {label}
      </Text>
    </Card>
  );
}

/** The four ways to log food on `date`. Each starts at the meal of the time of day. */
export function LogActions({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const target = { date, meal: useClockValue(suggestMeal) };
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        isPrimary
        icon="search"
        label="Search"
        onPress={() => navigation.navigate('FoodSearch', target)}
      />
      <ActionTile
        icon="barcode-outline"
        label="Scan"
        accessibilityLabel="Scan barcode"
        onPress={() => navigation.navigate('BarcodeScanner', target)}
      />
      <ActionTile
        icon="camera-outline"
        label="Photo"
        onPress={() => navigation.navigate('PhotoLog', target)}
      />
      <ActionTile
        icon="flash-outline"
        label="Quick add"
        minWidth={80}
        onPress={() => setIsQuickAddOpen(true)}
      />
      {isQuickAddOpen && (
        <LogCaloriesSheet target={target} onClose={() => setIsQuickAddOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: 0,
    paddingVertical: SPACING.md,
  },
});
