import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 38 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: colors[TONES[tone].container],
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].content} />
    </View>
  );
}
