import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

import type { TabParamList } from '@/core/routes';
import { addDays, type LocalDate } from '@/domain/dates';
import type { FoodLog } from '@/domain/food/types';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

interface Diary {
  date: LocalDate;
  today: LocalDate;
  /** Undefined while the entries load. */
  logs: FoodLog[] | undefined;
  previousDayLogs: FoodLog[];
  selectDate: (date: LocalDate) => void;
}

/** The day that the Food tab shows, with its entries and those of the day before. */
export function useDiary(): Diary {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Food'>>();
  const today = useToday();
  const date = params?.date ?? today;
  const records = useRecords('foodLog', { start: addDays(date, -1), end: date });
  return {
    date,
    today,
    logs: records?.filter((log) => log.date === date),
    previousDayLogs: records?.filter((log) => log.date !== date) ?? [],
    selectDate: (newDate) =>
      navigation.navigate('Tabs', {
        screen: 'Food',
        params: { date: newDate === today ? undefined : newDate },
      }),
  };
}
