import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import figureImage from '../../../assets/images/welcome-figure.webp';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const BADGES: { icon: IconName; color: ColorName; label: string; position: ViewStyle }[] = [
  { icon: 'moon', color: 'period', label: 'Day 9 · Follicular', position: { top: 0, left: 0 } },
  { icon: 'water', color: 'water', label: '1,250 ml', position: { top: '38%', right: 0 } },
  {
    icon: 'restaurant',
    color: 'primary',
    label: '62 g protein',
    position: { bottom: 0, left: 12 },
  },
];

/** The illustration of the Welcome screen. The compact one has no room for badges. */
export function WelcomeHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.76, height * (isCompact ? 0.3 : 0.36));
  return (
    <View aria-hidden style={[styles.hero, !isCompact && styles.regularHero]}>
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors.figureBackground },
        ]}
      >
        <View style={[styles.disc, { backgroundColor: colors.figureDisc }]} />
        <Image source={figureImage} style={styles.figure} />
      </View>
      {!isCompact &&
        BADGES.map(({ icon, color, label, position }) => (
          <Row
            key={label}
            gap="sm"
            style={[
              styles.badge,
              position,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Icon name={icon} size={16} color={color} />
            <Text variant="label" maxScale={1}>
              {label}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  regularHero: { paddingVertical: SPACING.lg },
  circle: { borderRadius: RADIUS.full, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: '10%',
    left: '10%',
    width: '80%',
    height: '80%',
    borderRadius: RADIUS.full,
  },
  // Smaller than the circle and above its centre, so that the edge does not clip the feet.
  figure: { position: 'absolute', top: '3%', left: '4%', width: '90%', height: '90%' },
  badge: {
    position: 'absolute',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
});
