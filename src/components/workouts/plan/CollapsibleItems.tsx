import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const { items, catalogue } = props;
  if (items.length === 0) return null;
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="overline" style={styles.title}>
          {title} · {formatCount(items.length, 'move')} · {estimateMinutes(items, catalogue)} min
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <ItemRows {...props} />}
      {isExpanded && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: (MIN_TARGET_SIZE - 18) / 2,
  },
  title: { flex: 1 },
});
