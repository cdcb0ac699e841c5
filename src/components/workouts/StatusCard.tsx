import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption: string;
  onPress?: () => void;
}

/** A one-line state of the plan, such as a rest day. */
export function StatusCard({ icon, tone, title, caption, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={46} />
      <Column fill>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
