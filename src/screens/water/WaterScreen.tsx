import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { TargetSheet } from '@/components/settings/TargetSheet';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { WaterActions } from '@/components/water/WaterActions';
import { WaterLogList } from '@/components/water/WaterLogList';
import { WaterSummary } from '@/components/water/WaterSummary';
import type { LocalDate } from '@/domain/dates';
import { sumWaterMl } from '@/domain/water';
import { useDayRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function WaterScreen(): ReactNode {
  const today = useToday();
  const [pastDate, setPastDate] = useState<LocalDate>();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const date = pastDate ?? today;
  const logs = useDayRecords('waterLog', date);

  return (
    <StackScreen
      title="Water"
      action={
        <IconButton
          icon="flag-outline"
          label="Change water goal"
          onPress={() => setIsEditingGoal(true)}
        />
      }
      footer={<WaterActions date={date} />}
    >
      <WaterSummary
        date={date}
        totalMl={sumWaterMl(logs ?? [])}
        onDateChange={(newDate) => setPastDate(newDate === today ? undefined : newDate)}
      />
      {logs ? <WaterLogList logs={logs} /> : <Skeleton height={62} />}
      {isEditingGoal && (
        <TargetSheet field="waterTargetMl" onClose={() => setIsEditingGoal(false)} />
      )}
    </StackScreen>
  );
}
