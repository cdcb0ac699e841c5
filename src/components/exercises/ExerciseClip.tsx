import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { Exercise } from '@/domain/exercises/catalogue';
import { useClip } from '@/hooks/exercises/useClips';

import { Chip } from '../Chip';
import { ExercisePoster } from './ExercisePoster';

interface Props {
  exercise: Exercise;
  height: number;
}

function LoopingVideo({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.keepScreenOnWhilePlaying = false;
  });
  useEffect(() => {
    player.play();
    // The system pauses a video when the app leaves the foreground.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') player.play();
    });
    return () => subscription.remove();
  }, [player]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      // A surface view ignores rounded corners on Android.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

/** The looping clip over its poster, which remains if the clip cannot be loaded. */
export function ExerciseClip({ exercise, height }: Props): ReactNode {
  const { colors } = useTheme();
  const { data: uri, isError, refetch } = useClip(exercise);
  // Screens stay mounted in the stack, and Android has only a few video decoders.
  const isFocused = useIsFocused();
  // The notice goes below the poster, where it cannot cover the figure's feet.
  const posterSize = isError ? height - MIN_TARGET_SIZE : height;
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.figureBackground }]}>
      <View role="img" accessible aria-label={`Animation of ${exercise.name}`}>
        <ExercisePoster exercise={exercise} size={posterSize} />
        {uri && isFocused && <LoopingVideo key={uri} uri={uri} />}
      </View>
      {isError && (
        <Chip
          icon="cloud-offline-outline"
          label="Animation needs a connection"
          onPress={() => refetch()}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  notice: { position: 'absolute', bottom: SPACING.xs },
});
