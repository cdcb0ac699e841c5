import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { createQuickPortion, QUICK_ADD_KCAL_LIMITS, QUICK_ADD_NAME } from '@/domain/food/foodLogs';
import type { FoodPortion } from '@/domain/food/types';
import { validateNumber } from '@/domain/numbers';

import { Row } from '../Layout';
import { NumberField } from '../NumberField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { SaveButton } from '../SaveButton';

interface Props {
  /** The weightless portion to edit; a new one is created without it. */
  portion?: FoodPortion;
  submitLabel: string;
  /** A button beside the primary one. */
  secondaryAction?: ReactNode;
  /** Further fields. */
  children: ReactNode;
  onSubmit: (portion: FoodPortion) => Promise<void>;
  onClose: () => void;
}

/** Takes calories without a food. */
export function QuickAddSheet(props: Props): ReactNode {
  const { portion, submitLabel, secondaryAction, children, onSubmit, onClose } = props;
  const [kcalText, setKcalText] = useState(portion ? String(portion.kcal) : '');
  const [name, setName] = useState(portion && portion.name !== QUICK_ADD_NAME ? portion.name : '');
  const [error, setError] = useState<string>();

  async function submitPortion(): Promise<void> {
    // An imported entry may be outside the limits and must still be movable.
    const isUnchanged = portion && kcalText === String(portion.kcal);
    const limits = isUnchanged ? FIELD_LIMITS.FoodLog.kcal : QUICK_ADD_KCAL_LIMITS;
    const kcal = validateNumber(kcalText, limits, { unit: 'kcal' });
    setError(kcal.error);
    if (kcal.value === undefined) return;
    await onSubmit({
      ...(portion ?? createQuickPortion(kcal.value)),
      kcal: kcal.value,
      name: name.trim() || QUICK_ADD_NAME,
    });
  }

  const footer = (
    <Row gap="sm">
      {secondaryAction}
      <SaveButton fill label={submitLabel} onPress={submitPortion} />
    </Row>
  );
  return (
    <Sheet
      title={portion?.name ?? QUICK_ADD_NAME}
      subtitle={portion ? undefined : 'For when you only know the calories'}
      footer={footer}
      onClose={onClose}
    >
      <NumberField
        autoFocus={!portion}
        label="Calories"
        suffix="kcal"
        value={kcalText}
        error={error}
        onChangeText={setKcalText}
      />
      <TextField
        label="Name (optional)"
        placeholder="Office lunch"
        maxLength={FIELD_LIMITS.FoodLog.name.max}
        value={name}
        onChangeText={setName}
      />
      {children}
    </Sheet>
  );
}
