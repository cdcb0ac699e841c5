import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const strokeProps = { fill: 'none', strokeWidth: 14, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d="M63.7 12.4A40 40 0 1 1 10.9 58.3" stroke={colors.primary} {...strokeProps} />
      <Path d="M11.5 39A40 40 0 0 1 27.1 17.2" stroke={DARK_COLORS.period} {...strokeProps} />
      <Circle cx={50} cy={50} r={13} fill={colors.text} />
    </Svg>
  );
}
