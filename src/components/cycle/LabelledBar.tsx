import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  label: string;
  valueText: string;
  progress: number;
  color: ColorName;
}

export function LabelledBar({ label, valueText, progress, color }: Props): ReactNode {
  return (
    <Column gap="xs" accessible>
      <Row wrap justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {valueText}
        </Text>
      </Row>
      <ProgressBar height={8} progress={progress} color={color} />
    </Column>
  );
}
