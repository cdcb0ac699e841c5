import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { IconButton } from '../IconButton';

interface Props {
  uri: string;
  aspectRatio: number;
  onDiscard: () => void;
}

export function PhotoPreview({ uri, aspectRatio, onDiscard }: Props): ReactNode {
  return (
    <View>
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri }}
        cachePolicy="none"
        style={{ aspectRatio, borderRadius: RADIUS.card }}
      />
      <IconButton
        icon="trash-outline"
        tone="neutral"
        label="Discard photo"
        onPress={onDiscard}
        style={styles.discard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  discard: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
