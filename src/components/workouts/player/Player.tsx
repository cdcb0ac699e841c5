import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';

import { type ActiveWorkout, findCurrentSet } from '@/domain/workouts/player/activeWorkout';
import { pauseWorkout, resumeWorkout } from '@/domain/workouts/player/transitions';
import { useClipPrefetch } from '@/hooks/exercises/useClips';
import { useDraft } from '@/hooks/useStoredValue';
import { usePlayer } from '@/hooks/workouts/usePlayer';
import { usePlayerCues } from '@/hooks/workouts/usePlayerCues';

import { ExitSheet } from './ExitSheet';
import { FinishView } from './FinishView';
import { OverviewSheet } from './OverviewSheet';
import { PlayerHeader } from './PlayerHeader';
import { SetView } from './SetView';

export function Player({ workout }: { workout: ActiveWorkout }): ReactNode {
  const navigation = useNavigation();
  const { now, dispatch } = usePlayer();
  const [isMuted, setIsMuted] = useDraft<boolean>('isPlayerMuted');
  const [openSheet, setOpenSheet] = useState<'overview' | 'exit'>();
  const [isFinishingEarly, setIsFinishingEarly] = useState(false);
  const current = findCurrentSet(workout);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePlayerCues(workout, now, isMuted === null || isMuted === false);
  useClipPrefetch(workout.entries.map(({ exercise }) => exercise));

  function openExitSheet(): void {
    dispatch(pauseWorkout);
    setOpenSheet('exit');
  }

  function finishEarly(): void {
    setOpenSheet(undefined);
    setIsFinishingEarly(current !== undefined);
  }

  function continueWorkout(): void {
    setIsFinishingEarly(false);
    dispatch(resumeWorkout);
  }

  const header = (
    <PlayerHeader
      workout={workout}
      now={now}
      isMuted={isMuted === true}
      dispatch={dispatch}
      onToggleMute={() => setIsMuted(!isMuted)}
      onOpenOverview={() => setOpenSheet('overview')}
      onClose={openExitSheet}
    />
  );
  return (
    <>
      {current && !isFinishingEarly ? (
        <SetView
          workout={workout}
          current={current}
          now={now}
          header={header}
          dispatch={dispatch}
        />
      ) : (
        <FinishView
          workout={workout}
          now={now}
          dispatch={dispatch}
          onContinue={current && continueWorkout}
          onClose={workout.entries.length > 0 ? openExitSheet : () => navigation.goBack()}
        />
      )}
      {openSheet === 'overview' && (
        <OverviewSheet
          workout={workout}
          dispatch={dispatch}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'exit' && (
        <ExitSheet
          workout={workout}
          onFinish={finishEarly}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
