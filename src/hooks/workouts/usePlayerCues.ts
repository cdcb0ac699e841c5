import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { useEffect, useEffectEvent } from 'react';

import {
  type ActiveWorkout,
  countDoneSets,
  findCurrentSet,
  getRemainingSeconds,
} from '@/domain/workouts/player/activeWorkout';
import { getCue, getCueKey } from '@/domain/workouts/player/cues';

const COUNTDOWN_SECONDS = 3;

/** With its own audio session, iOS lowers her music for a cue and does not stop it. */
const SPEECH_OPTIONS = { language: 'en', useApplicationAudioSession: false };

/** Announces each phase and its last three seconds, by haptics and, if `isSpoken`, by voice. */
export function usePlayerCues(workout: ActiveWorkout, now: number, isSpoken: boolean): void {
  const cueKey = getCueKey(workout);
  const remainingSeconds = getRemainingSeconds(workout, now) ?? Infinity;
  const isCountingDown = workout.pausedAt === null && remainingSeconds <= COUNTDOWN_SECONDS;
  const countdownSecond = isCountingDown ? remainingSeconds : 0;
  const hasCue = findCurrentSet(workout) !== undefined || countDoneSets(workout.entries) > 0;

  const speakCue = useEffectEvent(() => {
    void Speech.stop().then(() => Speech.speak(getCue(workout), SPEECH_OPTIONS));
  });
  const announceSecond = useEffectEvent((second: number) => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    if (isSpoken) Speech.speak(String(second), SPEECH_OPTIONS);
  });

  useEffect(() => {
    if (hasCue) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [cueKey, hasCue]);
  // `isSpoken` is false until the setting has loaded, which is after the first phase has begun.
  useEffect(() => {
    if (hasCue && isSpoken) speakCue();
  }, [cueKey, hasCue, isSpoken]);
  useEffect(() => {
    if (countdownSecond > 0) announceSecond(countdownSecond);
  }, [countdownSecond]);
  useEffect(() => () => void Speech.stop(), [isSpoken]);
}
