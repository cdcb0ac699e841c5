import { type ReactNode, useState } from 'react';

import { findCycle } from '@/domain/cycle/periods';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { formatLongDate } from '@/domain/dateFormats';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { useDayForm } from '@/hooks/cycle/useDayForm';

import { Button } from '../Button';
import { Row } from '../Layout';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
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

export function DaySheet({ analysis, date, onClose }: Props): ReactNode {
  const form = useDayForm(analysis.days, date);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { day, updateDay } = form;
  const cycle = analysis.prediction ? findCycle(analysis.cycles, date) : undefined;

  async function saveAndClose(): Promise<void> {
    if (await form.saveDay()) onClose();
  }

  const footer = (
    <>
      {isConfirmingClose && (
        <Text variant="label" role="alert" align="center">
          Save your changes before you close?
        </Text>
      )}
      <Row gap="md">
        {isConfirmingClose && (
          <Button fill label="Discard" variant="destructive" onPress={onClose} />
        )}
        <Button fill label="Save" onPress={saveAndClose} />
      </Row>
    </>
  );

  return (
    <Sheet
      title={formatLongDate(date)}
      subtitle={cycle && `Cycle day ${countDaysBetween(cycle.start, date) + 1}`}
      footer={footer}
      onClose={form.hasChanges ? () => setIsConfirmingClose(true) : onClose}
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
        icon="lock-closed-outline"
        placeholder="Add a note. Only you choose who sees it."
        value={day.note}
        error={form.errors.note}
        onChangeText={(note) => updateDay({ note })}
      />
    </Sheet>
  );
}
