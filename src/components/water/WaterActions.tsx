import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { LocalDate } from '@/domain/dates';
import { formatQuantity, validateQuantity } from '@/domain/units';
import { GLASS_ML } from '@/domain/water';
import { useLogWater } from '@/hooks/useLogWater';
import { useUnits } from '@/hooks/useProfile';

import { Button } from '../Button';
import { Row } from '../Layout';
import { NumberSheet } from '../NumberSheet';

const BOTTLE_ML = 500;

export function WaterActions({ date }: { date: LocalDate }): ReactNode {
  const { volume } = useUnits();
  const logWater = useLogWater(date);
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  return (
    <>
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label={`Bottle · ${formatQuantity(BOTTLE_ML, volume)}`}
          onPress={() => logWater(BOTTLE_ML)}
        />
        <Button
          fill
          variant="secondary"
          label="Other amount"
          onPress={() => setIsEnteringAmount(true)}
        />
      </Row>
      <Button
        icon="add"
        label={`Glass · ${formatQuantity(GLASS_ML, volume)}`}
        onPress={() => logWater(GLASS_ML)}
      />
      {isEnteringAmount && (
        <NumberSheet
          title="Amount"
          saveLabel="Add water"
          initialValue={undefined}
          suffix={volume.symbol}
          validate={(text) => validateQuantity(text, FIELD_LIMITS.WaterLog.ml, volume)}
          onSave={logWater}
          onClose={() => setIsEnteringAmount(false)}
        />
      )}
    </>
  );
}
