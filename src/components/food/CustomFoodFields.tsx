import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import {
  type CustomFoodField,
  type CustomFoodForm,
  NUTRIENT_UNITS,
  type NutrientField,
} from '@/domain/food/customFoods';
import type { Form } from '@/hooks/food/useForm';

import { Column, Row } from '../Layout';
import { NumberField } from '../NumberField';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { TextField, type TextFieldProps } from '../TextField';

const BASIS_OPTIONS = [
  { value: 'per100g', label: 'Per 100 g' },
  { value: 'perServing', label: 'Per serving' },
] as const;

export function CustomFoodFields({ form }: { form: Form<CustomFoodForm, unknown> }): ReactNode {
  const bindField = (field: CustomFoodField): Omit<TextFieldProps, 'label'> => ({
    value: form.values[field],
    error: form.errors[field],
    onChangeText: (text) => form.setField(field, text),
  });
  const renderNutrient = (field: NutrientField, label: string): ReactNode => (
    <NumberField
      fill
      variant="body"
      label={label}
      suffix={NUTRIENT_UNITS[field]}
      {...bindField(field)}
    />
  );

  return (
    <>
      <TextField label="Name" maxLength={FIELD_LIMITS.CustomFood.name.max} {...bindField('name')} />
      <TextField
        label="Barcode (optional)"
        icon="barcode-outline"
        inputMode="numeric"
        maxLength={20}
        {...bindField('barcode')}
      />
      <Row gap="md">
        <TextField
          fill
          label="Serving name"
          placeholder="Pack, slice…"
          autoCapitalize="none"
          maxLength={FIELD_LIMITS.ServingUnit.label.max}
          {...bindField('servingLabel')}
        />
        <NumberField
          fill
          variant="body"
          label="Serving weight"
          suffix="g"
          {...bindField('servingGrams')}
        />
      </Row>
      <Section title="From the label" footnote="Only the calories are needed.">
        <Column gap="lg">
          <SegmentedControl
            label="The values are"
            options={BASIS_OPTIONS}
            value={form.values.basis}
            onChange={(basis) => form.setField('basis', basis)}
          />
          <Row gap="md">
            {renderNutrient('kcal', 'Calories')}
            {renderNutrient('protein', 'Protein')}
          </Row>
          <Row gap="md">
            {renderNutrient('carb', 'Carbs')}
            {renderNutrient('fat', 'Fat')}
          </Row>
        </Column>
      </Section>
      <Section title="If it’s listed" footnote="If you leave these empty, they count as unknown.">
        <Column gap="lg">
          <Row>{renderNutrient('fibre', 'Fibre')}</Row>
          <Row gap="md">
            {renderNutrient('ironMg', 'Iron')}
            {renderNutrient('calciumMg', 'Calcium')}
          </Row>
        </Column>
      </Section>
    </>
  );
}
