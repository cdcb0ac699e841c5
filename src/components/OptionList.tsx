import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
  /** A number shown at the end of the card, such as a price. */
  figure?: string;
  icon?: IconName;
  tone?: Tone;
}

interface Props<T> {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** A single choice, as a column of cards. */
export function OptionList<T extends string | number>({
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" gap="md">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-label={[option.label, option.description, option.figure]
              .filter(Boolean)
              .join(', ')}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected && [styles.selected, { borderColor: colors.primary }],
            ]}
          >
            {option.icon && <IconTile icon={option.icon} tone={option.tone} size={46} />}
            <Column fill>
              <Text variant="section">{option.label}</Text>
              {option.description && (
                <Text variant="bodySmall" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </Column>
            {option.figure && <Text variant="numeral">{option.figure}</Text>}
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg - 1 },
  selected: { borderWidth: 2, padding: SPACING.lg - 2 },
});
