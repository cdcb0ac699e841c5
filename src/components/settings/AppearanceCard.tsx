import Slider from '@react-native-community/slider';
import { round } from 'es-toolkit';
import type { ReactNode } from 'react';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAppearance } from '@/core/preferences/AppearanceProvider';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { UNIT_SYSTEM_OPTIONS } from '../profile/profileOptions';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const COLOR_MODE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceCard(): ReactNode {
  const { colors } = useTheme();
  const { appearance, updateAppearance } = useAppearance();
  const { units } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Card gap="lg" style={{ paddingBottom: SPACING.sm }}>
      <Column gap="sm">
        <Text variant="bodyStrong">Units</Text>
        <SegmentedControl
          label="Units"
          options={UNIT_SYSTEM_OPTIONS}
          value={units}
          onChange={(value) => updateProfile({ units: value })}
        />
      </Column>
      <Column gap="sm">
        <Text variant="bodyStrong">Theme</Text>
        <SegmentedControl
          label="Theme"
          options={COLOR_MODE_OPTIONS}
          value={appearance.colorMode}
          onChange={(colorMode) => updateAppearance({ colorMode })}
        />
      </Column>
      <Column>
        <Row justify="space-between">
          <Text variant="bodyStrong">Text size</Text>
          <Text color="textSecondary">{Math.round(appearance.textScale * 100)}%</Text>
        </Row>
        <Slider
          accessibilityLabel="Text size"
          value={appearance.textScale}
          minimumValue={0.9}
          maximumValue={1.6}
          step={0.1}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          // TalkBack changes the value without `onSlidingComplete`.
          onValueChange={(textScale) => updateAppearance({ textScale: round(textScale, 1) })}
          style={{ height: MIN_TARGET_SIZE }}
        />
      </Column>
    </Card>
  );
}
