import { type ReactNode, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { formatRelativeDate } from '@/domain/dateFormats';
import { addDays } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/numbers';
import {
  ACTIVITIES,
  type Activity,
  createActivitySession,
  estimateKcal,
  MINUTE_LIMITS,
  validateMinutes,
} from '@/domain/workouts/sessions';
import { useIsDirty } from '@/hooks/useIsDirty';
import { useProfile } from '@/hooks/useProfile';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';
import { FieldError } from '../../FieldError';
import { FormSheet } from '../../FormSheet';
import { SegmentedControl } from '../../SegmentedControl';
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
  const [id] = useState(() => cryptography.createUuid());
  const [activity, setActivity] = useState<Activity>('walk');
  const [minutesText, setMinutesText] = useState('30');
  const [effort, setEffort] = useState(DEFAULT_EFFORT);
  const [dayOffset, setDayOffset] = useState(0);
  const validation = validateMinutes(minutesText);
  const isDirty = useIsDirty({ activity, minutesText, effort, dayOffset });

  function saveActivity(minutes: number): Promise<boolean> {
    const log = { id, activity, minutes, effort, dayOffset };
    const session = createActivitySession(log, weightKg, clock.now());
    return saveRecords([session], `Logged ${formatCount(minutes, 'minute')}`);
  }

  const kcal = estimateKcal(ACTIVITIES[activity].met, weightKg, validation.value ?? 0);
  return (
    <FormSheet
      title="Log an activity"
      saveLabel="Save activity"
      validation={validation}
      isDirty={isDirty}
      onSave={saveActivity}
      onClose={onClose}
    >
      {(error) => (
        <>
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
            caption={kcal > 0 ? `Minutes · about ${formatNumber(kcal)} kcal` : 'Minutes'}
            value={minutesText}
            step={5}
            limits={MINUTE_LIMITS}
            onChange={setMinutesText}
          />
          <FieldError message={error} />
          <EffortPicker value={effort} onChange={setEffort} />
        </>
      )}
    </FormSheet>
  );
}
