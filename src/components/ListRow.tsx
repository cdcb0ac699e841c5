import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short current value, shown at the end of the row. */
  value?: string;
  /** A prominent number at the end of the row. A screen reader announces `label` for it. */
  numeral?: { text: string; label: string };
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with a poster. */
  leading?: ReactNode;
  /** A control beside the row, outside its tap target. It replaces the chevron. */
  trailing?: ReactNode;
  /** Omits the chevron, for a row that acts at once and opens nothing. */
  isAction?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    value,
    numeral,
    icon,
    tone,
    leading,
    trailing,
    isAction,
    disabled,
    onPress,
  } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={36} />)}
      <Column fill>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {value && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {numeral && (
        <Text variant="numeralSmall" aria-label={numeral.label}>
          {numeral.text}
        </Text>
      )}
      {onPress && !trailing && !isAction && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value, numeral?.label].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
