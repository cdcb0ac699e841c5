import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { formatGrams } from '@/domain/food/labels';
import { scaleNutrients } from '@/domain/food/nutrients';
import { RECIPE_LIMITS, type RecipeForm, validateDish } from '@/domain/food/recipes';
import type { Form } from '@/hooks/food/useForm';

import { FieldError } from '../FieldError';
import { Column } from '../Layout';
import { NumberField } from '../NumberField';
import { Section } from '../Section';
import { Stepper } from '../Stepper';
import { TextField } from '../TextField';
import { NutrientSummary } from './NutrientSummary';
import { PortionList } from './PortionList';

interface Props {
  form: Form<RecipeForm, unknown>;
  onAddIngredient: () => void;
}

export function RecipeFields({ form, onAddIngredient }: Props): ReactNode {
  const { values, errors, setField } = form;
  const dish = validateDish(values).value;
  const servingGrams = dish?.servingUnits[0]?.grams ?? 0;
  return (
    <>
      <TextField
        label="Name"
        placeholder="Mum’s rajma"
        maxLength={FIELD_LIMITS.CustomFood.name.max}
        value={values.name}
        error={errors.name}
        onChangeText={(text) => setField('name', text)}
      />
      <PortionList
        title="Ingredients"
        addLabel="Add an ingredient"
        portions={values.ingredients}
        error={errors.ingredients}
        onChange={(portions) => setField('ingredients', portions)}
        onAdd={onAddIngredient}
      />
      <Column gap="sm">
        <Stepper
          label="Teaspoons of oil"
          caption="Teaspoons of oil"
          step={1}
          limits={RECIPE_LIMITS.oilTeaspoons}
          value={values.oilTeaspoons}
          onChange={(text) => setField('oilTeaspoons', text)}
        />
        <FieldError message={errors.oilTeaspoons} />
        <Stepper
          label="Servings"
          caption="Servings"
          step={1}
          limits={RECIPE_LIMITS.servingCount}
          value={values.servingCount}
          onChange={(text) => setField('servingCount', text)}
        />
        <FieldError message={errors.servingCount} />
      </Column>
      <NumberField
        variant="body"
        label="Cooked weight (optional)"
        suffix="g"
        hint="Weigh the finished dish if you’d like to log it in grams."
        value={values.cookedGrams}
        error={errors.cookedGrams}
        onChangeText={(text) => setField('cookedGrams', text)}
      />
      <Section title={dish ? `One serving · ${formatGrams(servingGrams)}` : 'One serving'}>
        <NutrientSummary nutrients={dish && scaleNutrients(dish.per100g, servingGrams / 100)} />
      </Section>
    </>
  );
}
