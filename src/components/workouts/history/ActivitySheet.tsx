import { type ReactNode, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { formatRelativeDate } from '@/domain/dateFormats';
import { addDays } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';
import {
  ACTIVITIES,
  type Activity,
  createActivitySession,
  estimateKcal,
  MINUTE_LIMITS,
  validateMinutes,
} from '@/domain/workouts/sessions';
import { useProfile } from '@/hooks/useProfile';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';
import { FieldError } from '../../FieldError';
import { SaveButton } from '../../SaveButton';
import { SegmentedControl } from '../../SegmentedControl';
import { Sheet } from '../../Sheet';
import { Stepper } from '../../Stepper';
import { EffortPicker } from '../EffortPicker';
import { ACTIVITY_ICONS } from './activityIcons';

const DAY_OFFSETS = [-2, -1, 0];
const DEFAULT_EFFORT = 4;

export function ActivitySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { clock, cryptography } = useServices();
  const { weightKg } = useProfile();
  const today = useToday();
  const saveRecords = useSaveRecords();
  const [activity, setActivity] = useState<Activity>('walk');
  const [minutesText, setMinutesText] = useState('30');
  const [effort, setEffort] = useState(DEFAULT_EFFORT);
  const [dayOffset, setDayOffset] = useState(0);
  const { value: minutes, error } = validateMinutes(minutesText);

  async function saveActivity(): Promise<void> {
    if (minutes === undefined) return;
    const log = { id: cryptography.createUuid(), activity, minutes, effort, dayOffset };
    const session = createActivitySession(log, weightKg, clock.now());
    if (await saveRecords([session], `Logged ${minutes} minutes`)) onClose();
  }

  const kcal = estimateKcal(ACTIVITIES[activity].met, weightKg, minutes ?? 0);
  return (
    <Sheet
      title="Log an activity"
      footer={
        <SaveButton label="Save activity" disabled={error !== undefined} onPress={saveActivity} />
      }
      onClose={onClose}
    >
      <ChipGroup>
        {(Object.keys(ACTIVITIES) as Activity[]).map((option) => (
          <Chip
            key={option}
            icon={ACTIVITY_ICONS[option]}
            label={ACTIVITIES[option].label}
            isSelected={option === activity}
            onPress={() => setActivity(option)}
          />
        ))}
      </ChipGroup>
      <SegmentedControl
        label="Day"
        options={DAY_OFFSETS.map((value) => ({
          value,
          label: formatRelativeDate(addDays(today, value), today),
        }))}
        value={dayOffset}
        onChange={setDayOffset}
      />
      <Stepper
        label="Minutes"
        caption={`Minutes · about ${formatNumber(kcal)} kcal`}
        value={minutesText}
        step={5}
        limits={MINUTE_LIMITS}
        onChange={setMinutesText}
      />
      <FieldError message={error} />
      <EffortPicker value={effort} onChange={setEffort} />
    </Sheet>
  );
}
