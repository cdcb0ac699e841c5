import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A minor action, drawn as underlined text. */
export function TextLink({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={{ justifyContent: 'center', paddingHorizontal: SPACING.sm }} {...props}>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={{ textDecorationLine: 'underline' }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
