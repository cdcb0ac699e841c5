import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RECOVERY_ADVICE } from '@/domain/recovery/assessment';
import { useRecoveryDays } from '@/hooks/recovery/useRecovery';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { CheckInCard } from './CheckInCard';
import { LEVEL_APPEARANCES } from './recoveryAppearance';

/** The no-break space keeps the dot from starting a line. */
const REASON_SEPARATOR = '\u00A0· ';

/** Today's card: the check-in until it is answered, then the advice and its reasons. */
export function RecoveryCard(): ReactNode {
  const navigation = useNavigation();
  const day = useRecoveryDays(1)?.[0];
  if (!day) return <Skeleton height={120} />;
  if (!day.checkIn || !day.recovery) return <CheckInCard key={day.date} day={day} />;

  const { level, reasons } = day.recovery;
  return (
    <Card
      accessibilityHint="Opens your recovery"
      style={styles.card}
      onPress={() => navigation.navigate('Recovery')}
    >
      <IconTile {...LEVEL_APPEARANCES[level]} size={46} />
      <Column fill>
        <Text variant="overline">Recovery</Text>
        <Text variant="bodyStrong">{RECOVERY_ADVICE[level]}</Text>
        <Text variant="caption" color="textSecondary">
          {reasons.map(({ text }) => text).join(REASON_SEPARATOR)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
