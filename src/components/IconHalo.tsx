import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';

/** A large icon inside a tinted ring. */
export function IconHalo({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: colors[TONES[tone].container] }]}>
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={42} color={TONES[tone].content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 22, borderRadius: RADIUS.full },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
