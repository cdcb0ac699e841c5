import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { CycleCalendar } from '@/components/cycle/CycleCalendar';
import { CycleNotices } from '@/components/cycle/CycleNotices';
import { DaySheet } from '@/components/cycle/DaySheet';
import { EstimateNotice } from '@/components/cycle/EstimateNotice';
import { GuidanceCard } from '@/components/cycle/GuidanceCard';
import { NoPeriodState } from '@/components/cycle/NoPeriodState';
import { OverviewCard } from '@/components/cycle/OverviewCard';
import { PeriodButton } from '@/components/cycle/PeriodButton';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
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
  const footer = (
    <Row gap="md">
      {analysis.status !== 'paused' && <PeriodButton analysis={analysis} />}
      <Button fill label="Log today" onPress={openToday} />
    </Row>
  );

  return (
    <TabScreen title="Cycle" actions={actions} footer={isEmpty ? undefined : footer}>
      {isEmpty ? (
        <NoPeriodState analysis={analysis} onLogToday={openToday} />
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
