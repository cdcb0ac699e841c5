import type { ReactNode } from 'react';

import { type Programme, PROGRAMME_LABELS } from '@/domain/workouts/programmes';

import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';
import type { IconName } from '../../Icon';
import { Section } from '../../Section';

interface Option {
  value: Programme;
  icon: IconName;
  /** Replaces the programme's name. */
  label?: string;
  description: string;
}

const OPTIONS: Option[] = [
  {
    value: 'weight_loss',
    icon: 'flame',
    description: 'Full-body strength with short rests, and steady cardio.',
  },
  {
    value: 'fat_burning',
    icon: 'pulse',
    description: 'Intervals and brisk strength work that keep your heart rate up.',
  },
  {
    value: 'strength',
    icon: 'barbell',
    description: 'The main lifts, with fewer reps and longer rests.',
  },
  { value: 'toning', icon: 'body', description: 'Glutes, legs, arms and core at moderate reps.' },
  { value: 'home', icon: 'home', description: 'An all-round plan with what you have at home.' },
  {
    value: 'gym',
    icon: 'business',
    description: 'An all-round plan with free weights and machines.',
  },
  {
    value: 'hiit',
    icon: 'flash',
    description: 'Short, hard intervals with time to recover between days.',
  },
  { value: 'yoga', icon: 'flower', description: 'Flows, balance and long stretches.' },
  {
    value: 'beginners',
    icon: 'leaf',
    description: 'Simple moves and few sets, to learn the basics.',
  },
];

const GENTLE_OPTIONS: Option[] = [
  {
    value: 'beginners',
    icon: 'leaf',
    label: 'Gentle strength',
    description: 'Light strength, easy cardio and pelvic-floor work.',
  },
  {
    value: 'yoga',
    icon: 'flower',
    label: 'Gentle yoga',
    description: 'Standing poses, mobility and pelvic-floor work.',
  },
];

interface Props {
  value: Programme;
  /** Offers only the two plans of pregnancy and early postpartum. */
  isGentle: boolean;
  onChange: (programme: Programme) => void;
}

export function ProgrammePicker({ value, isGentle, onChange }: Props): ReactNode {
  const options = isGentle ? GENTLE_OPTIONS : OPTIONS;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Section title="Programme" footnote={selectedOption?.description}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            icon={option.icon}
            label={option.label ?? PROGRAMME_LABELS[option.value]}
            isSelected={option === selectedOption}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
