import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { EQUIPMENT_LABELS } from '@/domain/equipment';
import type { ExerciseFilters } from '@/domain/exercises/filters';
import {
  BODY_PART_LABELS,
  LEVEL_LABELS,
  NO_EQUIPMENT_LABEL,
  TYPE_LABELS,
} from '@/domain/exercises/labels';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Sheet } from '../Sheet';

interface Filter {
  name: keyof ExerciseFilters;
  title: string;
  labels: Record<string, string>;
}

const FILTERS: Filter[] = [
  { name: 'bodyPart', title: 'Body part', labels: BODY_PART_LABELS },
  {
    name: 'equipment',
    title: 'Equipment',
    labels: { none: NO_EQUIPMENT_LABEL, ...EQUIPMENT_LABELS },
  },
  { name: 'level', title: 'Level', labels: LEVEL_LABELS },
  { name: 'type', title: 'Type', labels: TYPE_LABELS },
];

interface Props {
  filters: ExerciseFilters;
  onChange: (filters: ExerciseFilters) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const [openFilter, setOpenFilter] = useState<Filter>();

  function selectValue({ name }: Filter, value: string | undefined): void {
    setOpenFilter(undefined);
    onChange({ ...filters, [name]: value });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map((filter) => {
          const value = filters[filter.name];
          const valueLabel = value && filter.labels[value];
          return (
            <Chip
              key={filter.name}
              label={valueLabel ?? filter.title}
              aria-label={`${filter.title}: ${valueLabel ?? 'any'}`}
              trailingIcon="chevron-down"
              tone={value && 'primary'}
              onPress={() => setOpenFilter(filter)}
            />
          );
        })}
      </ScrollView>
      {openFilter && (
        <Sheet title={openFilter.title} onClose={() => setOpenFilter(undefined)}>
          <ChipGroup>
            <Chip
              label="Any"
              isSelected={!filters[openFilter.name]}
              onPress={() => selectValue(openFilter, undefined)}
            />
            {Object.entries(openFilter.labels).map(([value, label]) => (
              <Chip
                key={value}
                label={label}
                isSelected={filters[openFilter.name] === value}
                onPress={() => selectValue(openFilter, value)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
