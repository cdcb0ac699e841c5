import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { FLOW_LABELS } from '@/domain/cycle/labels';
import type { Flow } from '@/domain/cycle/types';

import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const FLOW_OPTIONS: { flow: Flow; icons: IconName[] }[] = [
  { flow: 'none', icons: ['remove'] },
  { flow: 'spotting', icons: ['water-outline'] },
  { flow: 'light', icons: ['water'] },
  { flow: 'medium', icons: ['water', 'water'] },
  { flow: 'heavy', icons: ['water', 'water', 'water'] },
];

interface Props {
  value: Flow | null;
  /** Tapping the selected flow clears it. */
  onChange: (flow: Flow | null) => void;
}

export function FlowPicker({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Flow" align="stretch" gap="xs">
      {FLOW_OPTIONS.map(({ flow, icons }) => {
        const isSelected = flow === value;
        return (
          <Touchable
            key={flow}
            role="radio"
            aria-label={FLOW_LABELS[flow]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : flow)}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.period : colors.outline },
              isSelected && { backgroundColor: colors.periodContainer },
            ]}
          >
            <Row>
              {icons.map((icon, index) => (
                <Icon
                  key={index}
                  name={icon}
                  size={16}
                  color={flow === 'none' ? 'textSecondary' : 'period'}
                />
              ))}
            </Row>
            <Text
              variant="caption"
              style={styles.label}
              maxScale={1.1}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {FLOW_LABELS[flow]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
