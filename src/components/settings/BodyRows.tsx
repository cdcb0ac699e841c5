import { type ReactNode, useState } from 'react';

import {
  formatHeightText,
  validateBirthYear,
  validateHeight,
  validateTargetWeight,
} from '@/domain/profile/measurements';
import { formatQuantity, toDisplayValue } from '@/domain/units';
import { useIsDirty } from '@/hooks/useIsDirty';
import { useProfile, useUnits, useUpdateProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { FormSheet } from '../FormSheet';
import { ListGroup } from '../ListGroup';
import { NumberSheet } from '../NumberSheet';
import { HeightFields } from '../profile/HeightFields';
import { WeightSheet } from '../progress/WeightSheet';
import { SheetRow } from './SheetRow';

function HeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { heightCm, units } = useProfile();
  const updateProfile = useUpdateProfile();
  const [text, setText] = useState(() => formatHeightText(heightCm));
  const isDirty = useIsDirty(text);
  return (
    <FormSheet
      title="Your height"
      isDirty={isDirty}
      validation={isDirty ? validateHeight(text, units) : { value: heightCm }}
      onSave={(value) => updateProfile({ heightCm: value }, 'Height updated')}
      onClose={onClose}
    >
      {(error, submitForm) => (
        <HeightFields
          value={text}
          units={units}
          error={error}
          onChange={setText}
          onSubmit={submitForm}
        />
      )}
    </FormSheet>
  );
}

function TargetWeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { heightCm, targetWeightKg } = useProfile();
  const { weight } = useUnits();
  const updateProfile = useUpdateProfile();
  const initialValue = toDisplayValue(targetWeightKg, weight);
  return (
    <NumberSheet
      title="Target weight"
      initialValue={initialValue}
      suffix={weight.symbol}
      // Converting the rounded text back would move a target that she did not change.
      validate={(text) =>
        text === String(initialValue)
          ? { value: targetWeightKg }
          : validateTargetWeight(text, heightCm, weight)
      }
      onSave={(value) => updateProfile({ targetWeightKg: value }, 'Target weight updated')}
      onClose={onClose}
    />
  );
}

export function BodyRows(): ReactNode {
  const { birthYear, heightCm, weightKg, targetWeightKg, units } = useProfile();
  const { weight } = useUnits();
  const today = useToday();
  const updateProfile = useUpdateProfile();
  const { centimetres, feet, inches } = formatHeightText(heightCm);

  return (
    <ListGroup>
      <SheetRow
        title="Birth year"
        value={String(birthYear)}
        renderSheet={(onClose) => (
          <NumberSheet
            isInteger
            title="Birth year"
            initialValue={birthYear}
            validate={(text) => validateBirthYear(text, today)}
            onSave={(value) => updateProfile({ birthYear: value }, 'Birth year updated')}
            onClose={onClose}
          />
        )}
      />
      <SheetRow
        title="Height"
        value={units === 'metric' ? `${centimetres} cm` : `${feet} ft ${inches} in`}
        renderSheet={(onClose) => <HeightSheet onClose={onClose} />}
      />
      <SheetRow
        title="Weight"
        value={formatQuantity(weightKg, weight)}
        renderSheet={(onClose) => <WeightSheet onClose={onClose} />}
      />
      <SheetRow
        title="Target weight"
        value={formatQuantity(targetWeightKg, weight)}
        renderSheet={(onClose) => <TargetWeightSheet onClose={onClose} />}
      />
    </ListGroup>
  );
}
