import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StatusCard } from './StatusCard';

export function PlanCompleteCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <StatusCard
      icon="trophy"
      title="Your plan is complete"
      caption="Choose your next four weeks."
      onPress={() => navigation.navigate('NewPlan')}
    />
  );
}
