import { type ReactNode, useState } from 'react';

import { addDays, type LocalDate } from '@/domain/dates';

import { Button } from '../Button';
import { DatePicker } from '../DatePicker';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';

interface Props {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Header buttons that step through past days or pick one from a calendar. */
export function DayControls({ date, today, onChange }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickDate(newDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      <IconButton
        icon="calendar-outline"
        label="Choose a day"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title="Choose a day"
          footer={
            <Button variant="secondary" label="Go to today" onPress={() => pickDate(today)} />
          }
          onClose={() => setIsPickerOpen(false)}
        >
          <DatePicker value={date} maxDate={today} onChange={pickDate} />
        </Sheet>
      )}
    </>
  );
}
