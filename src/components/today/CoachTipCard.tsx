import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { createDailyTip } from '@/domain/coach/dailyTip';
import { getTrailingRange } from '@/domain/dates';
import { useCycle } from '@/hooks/cycle/useCycle';
import { useCycleInsights } from '@/hooks/cycle/useCycleInsights';
import { useRecovery } from '@/hooks/recovery/useRecovery';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function CoachTipCard(): ReactNode {
  const navigation = useNavigation();
  const week = getTrailingRange(useToday(), 7);
  const profile = useProfile();
  const cycle = useCycle();
  const insights = useCycleInsights();
  const recovery = useRecovery();
  const foodLogs = useRecords('foodLog', week);
  const sessions = useRecords('workoutSession', week);
  if (!cycle || !insights || !foodLogs || !sessions || recovery === undefined) return null;

  return (
    <Card
      tone="primary"
      accessibilityHint="Opens your coach"
      onPress={() => navigation.navigate('Tabs', { screen: 'Coach' })}
    >
      <Row gap="md" align="flex-start">
        <Icon name="sparkles" size={20} color="primaryText" />
        <Text variant="bodySmall">
          {createDailyTip({ profile, cycle, insights, recovery, foodLogs, sessions })}
        </Text>
      </Row>
    </Card>
  );
}
