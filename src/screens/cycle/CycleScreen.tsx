import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { CycleCalendar } from '@/components/cycle/CycleCalendar';
import { CycleFooter } from '@/components/cycle/CycleFooter';
import { CycleNotices } from '@/components/cycle/CycleNotices';
import { DaySheet } from '@/components/cycle/DaySheet';
import { EstimateNotice } from '@/components/cycle/EstimateNotice';
import { GuidanceCard } from '@/components/cycle/GuidanceCard';
import { NoPeriodState } from '@/components/cycle/NoPeriodState';
import { OverviewCard } from '@/components/cycle/OverviewCard';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { TabScreen } from '@/components/TabScreen';
import type { LocalDate } from '@/domain/dates';
import { useCycle } from '@/hooks/cycle/useCycle';

export function CycleScreen(): ReactNode {
  const navigation = useNavigation();
  const analysis = useCycle();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  if (!analysis) {
    return (
      <TabScreen title="Cycle">
        <Skeleton height={160} count={3} />
      </TabScreen>
    );
  }

  const isEmpty = analysis.status === 'empty';
  const openToday = (): void => setSelectedDate(analysis.today);
  const actions = (
    <>
      {!isEmpty && (
        <IconButton
          icon="analytics-outline"
          label="History and insights"
          onPress={() => navigation.navigate('CycleHistory')}
        />
      )}
      <IconButton
        icon="options-outline"
        label="Cycle settings"
        onPress={() => navigation.navigate('CycleSettings')}
      />
    </>
  );
  const footer = !isEmpty && <CycleFooter analysis={analysis} onLogToday={openToday} />;

  return (
    <TabScreen title="Cycle" actions={actions} footer={footer}>
      {isEmpty ? (
        <>
          <NoPeriodState analysis={analysis} onLogToday={openToday} />
          {analysis.days.size > 0 && (
            <CycleCalendar analysis={analysis} onSelectDate={setSelectedDate} />
          )}
        </>
      ) : (
        <>
          <OverviewCard analysis={analysis} />
          <CycleNotices analysis={analysis} />
          <CycleCalendar analysis={analysis} onSelectDate={setSelectedDate} />
          {analysis.prediction && <EstimateNotice />}
          <GuidanceCard analysis={analysis} />
          <ListGroup>
            <ListRow
              icon="calendar"
              tone="period"
              title="Add a past period"
              onPress={() => navigation.navigate('PeriodEditor')}
            />
            <ListRow
              icon="document-text"
              tone="water"
              title="Report for your doctor"
              onPress={() => navigation.navigate('CycleReport')}
            />
          </ListGroup>
        </>
      )}
      {selectedDate && (
        <DaySheet analysis={analysis} date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </TabScreen>
  );
}
