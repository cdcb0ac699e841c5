import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { formatDate } from '@/domain/dateFormats';
import type { DateRange } from '@/domain/dates';
import { hasChanges, type ImportPlan } from '@/domain/import/importPlan';
import { summarizeRecords } from '@/domain/import/summary';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListGroup } from '../ListGroup';
import { PageIntro } from '../PageIntro';
import { Section } from '../Section';
import { StackScreen } from '../StackScreen';
import { SwitchRow } from '../SwitchRow';
import { SkippedSection } from './SkippedSection';
import { SOURCE_GUIDES } from './sourceGuides';
import { SummaryList } from './SummaryList';

interface Props {
  plan: ImportPlan;
  onConfirm: (restoresSettings: boolean) => void;
  onPickFiles: () => void;
}

/** `March 2021 to December 2026`, or one month. */
function formatMonthRange({ start, end }: DateRange): string {
  return uniq([start, end].map((date) => formatDate(date, 'MMMM yyyy'))).join(' to ');
}

export function PreviewStep({ plan, onConfirm, onPickFiles }: Props): ReactNode {
  const [restoresSettings, setRestoresSettings] = useState(false);
  const sourceNames = plan.sources.map((source) => SOURCE_GUIDES[source].name).join(' and ');

  if (!hasChanges(plan)) {
    return (
      <StackScreen
        title="Import"
        footer={<Button label="Choose another file" onPress={onPickFiles} />}
      >
        <EmptyState
          icon="file-tray"
          title="Nothing new to add"
          message={`This ${sourceNames} export has no entries that Ritu can add to your history.`}
        />
        <SkippedSection plan={plan} />
      </StackScreen>
    );
  }

  const { counts, range } = summarizeRecords(plan.additions);
  const isReady = hasChanges({
    ...plan,
    settingsUpdates: restoresSettings ? plan.settingsUpdates : [],
  });
  const footer = (
    <Button label="Add to Ritu" disabled={!isReady} onPress={() => onConfirm(restoresSettings)} />
  );
  return (
    <StackScreen title="Import" gap="lg" footer={footer}>
      <PageIntro
        title={`Your ${sourceNames} history`}
        text={range ? formatMonthRange(range) : 'No new days were found.'}
      />
      {plan.additions.length > 0 && (
        <Section title="Ready to add">
          <SummaryList counts={counts} />
        </Section>
      )}
      {plan.weightUpdates.length > 0 && (
        <Banner
          icon="scale-outline"
          text="Your profile and targets will follow the latest weight in this file."
        />
      )}
      {plan.planUpdates.length > 0 && (
        <Banner
          icon="barbell-outline"
          text="The workout plan in this file replaces the starter plan, which you haven’t begun."
        />
      )}
      {plan.settingsUpdates.length > 0 && (
        <ListGroup>
          <SwitchRow
            title="Restore my settings too"
            subtitle="Replaces your profile, targets and reminders with the ones in this file"
            value={restoresSettings}
            onChange={setRestoresSettings}
          />
        </ListGroup>
      )}
      <SkippedSection plan={plan} />
    </StackScreen>
  );
}
