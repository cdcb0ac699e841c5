import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Attribution } from '@/components/food/Attribution';
import { DayControls } from '@/components/food/DayControls';
import { DaySummaryCard } from '@/components/food/DaySummaryCard';
import { EntrySheet } from '@/components/food/EntrySheet';
import { LogActions } from '@/components/food/LogActions';
import { MealCard } from '@/components/food/MealCard';
import { MicronutrientCard } from '@/components/food/MicronutrientCard';
import { PendingPhotoBanner } from '@/components/food/PendingPhotoBanner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { TabScreen } from '@/components/TabScreen';
import { formatRelativeDate } from '@/domain/dateFormats';
import { listMealLogs } from '@/domain/food/foodLogs';
import { MEALS } from '@/domain/food/meals';
import { sumNutrients } from '@/domain/food/nutrients';
import type { FoodLog } from '@/domain/food/types';
import { useDiary } from '@/hooks/food/useDiary';

export function FoodScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { date, today, logs, previousDayLogs, selectDate } = useDiary();
  const [selectedLog, setSelectedLog] = useState<FoodLog | null>(null);
  const portions = logs?.map((log) => log.data) ?? [];

  return (
    <TabScreen
      overline={formatRelativeDate(date, today)}
      title="Food"
      actions={<DayControls date={date} today={today} onChange={selectDate} />}
    >
      {logs ? <DaySummaryCard eaten={sumNutrients(portions)} /> : <Skeleton height={114} />}
      <LogActions date={date} />
      {isFocused && <PendingPhotoBanner />}
      {logs ? (
        MEALS.map((meal) => (
          <MealCard
            key={meal}
            target={{ date, meal }}
            logs={listMealLogs(logs, meal)}
            previousLogs={listMealLogs(previousDayLogs, meal)}
            onSelectLog={setSelectedLog}
          />
        ))
      ) : (
        <Skeleton height={62} count={MEALS.length} />
      )}
      {portions.length > 0 && <MicronutrientCard portions={portions} />}
      <ListGroup>
        <ListRow
          icon="book-outline"
          title="My foods"
          subtitle="Foods, recipes, meals and servings"
          onPress={() => navigation.navigate('MyFoods')}
        />
      </ListGroup>
      <Attribution foods={portions} />
      {selectedLog && <EntrySheet log={selectedLog} onClose={() => setSelectedLog(null)} />}
    </TabScreen>
  );
}
