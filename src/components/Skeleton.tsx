import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Column } from './Layout';

/** Blocks that hold the space of content while it loads. */
export function Skeleton({ height, count = 1 }: { height: number; count?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant }}
        />
      ))}
    </Column>
  );
}
