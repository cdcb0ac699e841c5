import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CycleStatistics } from '@/components/cycle/CycleStatistics';
import { NoCyclesState } from '@/components/cycle/NoCyclesState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageIntro } from '@/components/PageIntro';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { createReport, type ReportOptions } from '@/domain/cycle/report';
import { formatDate } from '@/domain/dateFormats';
import { formatCount } from '@/domain/numbers';
import { useCycle } from '@/hooks/cycle/useCycle';
import { useReportSharing } from '@/hooks/cycle/useReportSharing';

const TITLE = 'Cycle report';

const CYCLE_COUNT_OPTIONS = [
  { value: 6, label: 'Last 6 cycles' },
  { value: 12, label: 'Last 12 cycles' },
] as const;

export function CycleReportScreen(): ReactNode {
  const analysis = useCycle();
  const { shareReport, isSharing, hasFailed } = useReportSharing();
  const [cycleCount, setCycleCount] = useState<ReportOptions['cycleCount']>(6);
  const [includesNotes, setIncludesNotes] = useState(false);
  const report = analysis && createReport(analysis, { cycleCount, includesNotes });
  const firstCycle = report?.cycles.at(-1);
  if (!report || !firstCycle) {
    return (
      <StackScreen title={TITLE}>
        {report ? <NoCyclesState /> : <Skeleton height={120} count={3} />}
      </StackScreen>
    );
  }

  const footer = (
    <>
      {hasFailed && (
        <Banner
          icon="alert-circle"
          tone="error"
          text="The PDF couldn’t be made. Please try again."
        />
      )}
      <Button
        icon="share-outline"
        label="Share PDF"
        isLoading={isSharing}
        onPress={() => shareReport(report)}
      />
    </>
  );
  return (
    <StackScreen title={TITLE} gap="lg" footer={footer}>
      <PageIntro
        title="Take it to your doctor"
        text="The PDF is made on your phone. Nobody sees it unless you share it."
      />
      <SegmentedControl
        label="Cycles to include"
        options={CYCLE_COUNT_OPTIONS}
        value={cycleCount}
        onChange={setCycleCount}
      />
      <CycleStatistics cycleLength={report.cycleLength} periodLength={report.periodLength} />
      <Section title="In the report">
        <ListGroup>
          <ListRow
            icon="water"
            tone="period"
            title="Cycles and bleeding"
            subtitle={`From ${formatDate(firstCycle.start, 'd MMMM yyyy')} to today`}
          />
          <ListRow
            icon="pulse"
            tone="luteal"
            title="Symptoms"
            subtitle={
              report.symptoms.length > 0
                ? `${formatCount(report.symptoms.length, 'symptom')}, and how often`
                : 'None logged'
            }
          />
          <SwitchRow
            icon="create"
            title="Include your notes"
            subtitle={
              includesNotes ? `${formatCount(report.notes.length, 'note')} included` : 'Left out'
            }
            value={includesNotes}
            onChange={setIncludesNotes}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
