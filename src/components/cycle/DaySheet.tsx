import type { ReactNode } from 'react';

import { findCycle } from '@/domain/cycle/periods';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { formatLongDate } from '@/domain/dateFormats';
import { countDaysBetween, getYear, type LocalDate } from '@/domain/dates';
import { useDayForm } from '@/hooks/cycle/useDayForm';

import { SaveButton } from '../SaveButton';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { FlowPicker } from './FlowPicker';
import { createRatingScale, ENERGY_SCALE, RatingScale } from './RatingScale';
import { SymptomPicker } from './SymptomPicker';

const RATINGS = [
  { field: 'mood', scale: createRatingScale('Mood', ['Low', 'Great']) },
  { field: 'energy', scale: ENERGY_SCALE },
] as const;

interface Props {
  analysis: CycleAnalysis;
  date: LocalDate;
  onClose: () => void;
}

/** The year if it is not this one, and the cycle day if it is known. */
function describeDate(
  { cycles, prediction, today }: CycleAnalysis,
  date: LocalDate,
): string | undefined {
  const cycle = findCycle(cycles, date);
  const hasCycleDay = cycle && (cycle.length !== null || prediction !== null);
  const parts = [
    getYear(date) !== getYear(today) && getYear(date),
    hasCycleDay && `Cycle day ${countDaysBetween(cycle.start, date) + 1}`,
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}

export function DaySheet({ analysis, date, onClose }: Props): ReactNode {
  const form = useDayForm(analysis.days, date);
  const { day, updateDay } = form;

  async function saveAndClose(): Promise<void> {
    if (await form.saveDay()) onClose();
  }

  return (
    <Sheet
      title={formatLongDate(date)}
      subtitle={describeDate(analysis, date)}
      footer={<SaveButton label="Save" onPress={saveAndClose} />}
      isDirty={form.hasChanges}
      onClose={onClose}
    >
      <Section title="Flow">
        <FlowPicker value={day.flow} onChange={(flow) => updateDay({ flow })} />
      </Section>
      <Section title="Symptoms">
        <SymptomPicker form={form} />
      </Section>
      {RATINGS.map(({ field, scale }) => (
        <Section key={field} title={scale.label}>
          <RatingScale
            scale={scale}
            value={day[field]}
            onChange={(value) => updateDay({ [field]: value === day[field] ? null : value })}
          />
        </Section>
      ))}
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="Add a private note"
        value={day.note}
        error={form.errors.note}
        onChangeText={(note) => updateDay({ note })}
      />
    </Sheet>
  );
}
