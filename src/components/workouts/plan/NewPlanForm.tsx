import type { ReactNode } from 'react';

import { formatDate } from '@/domain/dateFormats';
import type { Catalogue } from '@/domain/exercises/catalogue';
import { formatCount } from '@/domain/numbers';
import { describeDay, listExercises } from '@/domain/workouts/items';
import type { ActivePlan } from '@/domain/workouts/plan';
import { getFixedPlace } from '@/domain/workouts/programmes';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';
import { useNewPlanForm } from '@/hooks/workouts/useNewPlanForm';

import { Banner } from '../../Banner';
import { EditorScreen } from '../../EditorScreen';
import { ExercisePoster } from '../../exercises/ExercisePoster';
import { FieldError } from '../../FieldError';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { EquipmentPicker } from '../../profile/EquipmentPicker';
import { FITNESS_LEVEL_OPTIONS, PLACE_OPTIONS } from '../../profile/profileOptions';
import { Section } from '../../Section';
import { SegmentedControl } from '../../SegmentedControl';
import { WeekdayPicker } from '../../WeekdayPicker';
import { ProgrammePicker } from './ProgrammePicker';

interface Props {
  activePlan: ActivePlan | null;
  catalogue: Catalogue;
}

export function NewPlanForm({ activePlan, catalogue }: Props): ReactNode {
  const { choices, previewDays, weekdayError, isValid, updateChoices, setLevel, savePlan } =
    useNewPlanForm(activePlan, catalogue);
  const isGentle = useGentleStage() !== null;
  const fixedPlace = getFixedPlace(choices.programme);
  return (
    <EditorScreen
      title="New plan"
      saveLabel="Start this plan"
      isDirty={false}
      canSave={isValid}
      onSave={savePlan}
    >
      {isGentle && (
        <Banner
          icon="medkit-outline"
          tone="water"
          text="Ritu keeps your plan gentle at this life stage. Ask your clinician before you start."
        />
      )}
      <ProgrammePicker
        value={choices.programme}
        isGentle={isGentle}
        onChange={(programme) => updateChoices({ programme })}
      />
      {!isGentle && (
        <Section title="Level">
          <SegmentedControl
            label="Level"
            options={FITNESS_LEVEL_OPTIONS}
            value={choices.fitnessLevel}
            onChange={setLevel}
          />
        </Section>
      )}
      <Section title={`${formatCount(choices.weekdays.length, 'day')} a week`}>
        <WeekdayPicker
          value={choices.weekdays}
          onChange={(weekdays) => updateChoices({ weekdays })}
        />
        <FieldError message={weekdayError} />
      </Section>
      {!fixedPlace && (
        <Section title="Where">
          <SegmentedControl
            label="Where"
            options={PLACE_OPTIONS}
            value={choices.place}
            onChange={(place) => updateChoices({ place })}
          />
        </Section>
      )}
      {(fixedPlace ?? choices.place) !== 'gym' && (
        <Section title="Equipment at home" footnote="A chair and a wall are always included.">
          <EquipmentPicker
            value={choices.equipment}
            onChange={(equipment) => updateChoices({ equipment })}
          />
        </Section>
      )}
      {previewDays.length > 0 && (
        <Section
          title="Your first week"
          footnote={
            activePlan
              ? 'This replaces your current plan. Finished workouts stay in your history.'
              : undefined
          }
        >
          <ListGroup>
            {previewDays.map(({ date, data }) => (
              <ListRow
                key={date}
                title={data.title}
                subtitle={describeDay(data.place, data, catalogue)}
                value={formatDate(date, 'EEE')}
                leading={
                  <ExercisePoster exercise={listExercises(data.items, catalogue)[0]} size={44} />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </EditorScreen>
  );
}
