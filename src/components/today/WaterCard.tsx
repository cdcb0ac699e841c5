import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatAmount, formatQuantity } from '@/domain/units';
import { GLASS_ML, sumWaterMl } from '@/domain/water';
import { useLogWater } from '@/hooks/useLogWater';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useDayRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WaterGlasses } from './WaterGlasses';

export function WaterCard(): ReactNode {
  const navigation = useNavigation();
  const { waterTargetMl } = useProfile();
  const { volume } = useUnits();
  const logs = useDayRecords('waterLog', useToday());
  const logWater = useLogWater();
  if (!logs) return <Skeleton height={84} />;

  const totalMl = sumWaterMl(logs);
  const target = formatQuantity(waterTargetMl, volume);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens your water log"
        onPress={() => navigation.navigate('Water')}
        style={styles.summary}
      >
        <Row wrap align="baseline" style={styles.heading}>
          <Text variant="section">Water</Text>
          <Text variant="caption" color="textSecondary">
            {totalMl > 0
              ? `${formatAmount(totalMl, volume)} of ${target}`
              : `Log your first glass · goal ${target}`}
          </Text>
        </Row>
        <WaterGlasses totalMl={totalMl} targetMl={waterTargetMl} />
      </Touchable>
      <IconButton
        icon="add"
        label="Add a glass of water"
        tone="water"
        size={46}
        onPress={() => logWater(GLASS_ML)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: SPACING.sm },
  heading: { columnGap: SPACING.sm },
});
