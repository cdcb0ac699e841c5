import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  dotColor?: ColorName;
}

/** A number above its label. Several in a `Row` share its width equally. */
export function Statistic({ value, label, dotColor }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Column fill align="center" accessible style={{ alignSelf: 'flex-start' }}>
      <Text variant="numeral" align="center" maxScale={1.2}>
        {value}
      </Text>
      <Row gap="xs">
        {dotColor && (
          <View
            style={{ width: 7, height: 7, borderRadius: 4, backgroundColor: colors[dotColor] }}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center" maxScale={1.3}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}
