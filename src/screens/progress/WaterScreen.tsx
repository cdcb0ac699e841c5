import { type ReactNode, useState } from 'react';

import { DayStepper } from '@/components/DayStepper';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { WaterActions } from '@/components/water/WaterActions';
import { WaterSummary } from '@/components/water/WaterSummary';
import type { ScreenProps } from '@/core/routes';
import { formatTime } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import { createDeletion } from '@/domain/records';
import { formatQuantity } from '@/domain/units';
import { sumWaterMl } from '@/domain/water';
import { useUnits } from '@/hooks/useProfile';
import { useDayRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

export function WaterScreen({ navigation }: ScreenProps<'Water'>): ReactNode {
  const today = useToday();
  const [pastDate, setPastDate] = useState<LocalDate>();
  const date = pastDate ?? today;
  const logs = useDayRecords('waterLog', date);
  const { volume } = useUnits();
  const saveRecords = useSaveRecords();

  return (
    <StackScreen
      title="Water"
      action={
        <IconButton
          icon="flag-outline"
          label="Change water goal"
          onPress={() => navigation.navigate('Targets')}
        />
      }
      footer={<WaterActions date={date} />}
    >
      <DayStepper
        date={date}
        onChange={(newDate) => setPastDate(newDate === today ? undefined : newDate)}
      />
      {logs ? <WaterSummary totalMl={sumWaterMl(logs)} /> : <Skeleton height={252} />}
      {logs?.length === 0 && (
        <Text color="textSecondary" align="center">
          Nothing logged yet. Add a glass below.
        </Text>
      )}
      {logs && logs.length > 0 && (
        <ListGroup>
          {[...logs]
            .sort((first, second) => Date.parse(second.data.at) - Date.parse(first.data.at))
            .map((log) => {
              const amount = formatQuantity(log.data.ml, volume);
              const time = formatTime(log.data.at);
              const deleteLog = (): Promise<boolean> =>
                saveRecords([createDeletion(log)], `Removed ${amount}`);
              return (
                <ListRow
                  key={log.id}
                  icon="water"
                  tone="water"
                  title={amount}
                  subtitle={time}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      color="textSecondary"
                      label={`Delete ${amount} at ${time}`}
                      onPress={deleteLog}
                    />
                  }
                />
              );
            })}
        </ListGroup>
      )}
    </StackScreen>
  );
}
