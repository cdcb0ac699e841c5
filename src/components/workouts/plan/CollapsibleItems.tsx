import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatCount } from '@/domain/numbers';
import { estimateMinutes } from '@/domain/workouts/items';

import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { ItemRows } from './ItemRows';

/** The warm-up or cool-down as one line, which opens to its exercises. */
export function CollapsibleItems({
  title,
  ...props
}: ComponentProps<typeof ItemRows> & { title: string }): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { items, catalogue } = props;
  if (items.length === 0) return null;
  return (
    <View style={[styles.group, { backgroundColor: colors.surfaceVariant }]}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {formatCount(items.length, 'move')} · {estimateMinutes(items, catalogue)} min
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <ItemRows {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1 },
});
