import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { useServices } from '@/core/services/ServicesProvider';
import type { Exercise } from '@/domain/exercises/catalogue';

import { Icon } from '../Icon';

const MAX_ICON_SIZE = 72;

interface Props {
  exercise: Exercise | undefined;
  size?: number;
}

/** The exercise's still picture, or an icon if the picture cannot be loaded. */
export function ExercisePoster({ exercise, size = 56 }: Props): ReactNode {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState<string>();
  const posterUrl = exercise?.posterUrl;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.figureBackground },
      ]}
    >
      {posterUrl === undefined || posterUrl === failedUrl ? (
        <Icon name="barbell" size={Math.min(size / 2, MAX_ICON_SIZE)} color="primary" />
      ) : (
        <Image
          source={{ uri: apiUrl + posterUrl }}
          recyclingKey={posterUrl}
          onError={() => setFailedUrl(posterUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
