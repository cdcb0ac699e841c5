import { xor } from 'es-toolkit';
import { type ReactNode, useContext, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { AppLockContext } from '@/core/appLock';
import type { Exercise } from '@/domain/exercises/catalogue';
import { isSafeForStage } from '@/domain/exercises/constraints';
import { formatCount } from '@/domain/numbers';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';
import { useCanPresentSheet } from '@/hooks/useCanPresentSheet';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { StackScreen } from '../StackScreen';
import { Touchable } from '../Touchable';
import { CatalogueGate } from './CatalogueGate';
import { ExerciseLibrary } from './ExerciseLibrary';
import { ExerciseRow } from './ExerciseRow';

const TITLE = 'Add exercises';

interface Props {
  maxCount: number;
  /** Receives the exercises in the order of their selection. */
  onAdd: (exercises: Exercise[]) => void;
  onClose: () => void;
}

/** The library over the current screen. The selection persists across searches. */
export function ExercisePicker({ maxCount, onAdd, onClose }: Props): ReactNode {
  const stage = useGentleStage();
  // A modal is drawn above the lock screen, so it hides while the app is locked.
  const isLocked = useContext(AppLockContext)?.isLocked;
  const canPresent = useCanPresentSheet();
  const [selection, setSelection] = useState<Exercise[]>([]);

  function renderExercise(exercise: Exercise): ReactNode {
    const isSelected = selection.includes(exercise);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && selection.length >= maxCount}
        onPress={() => setSelection(xor(selection, [exercise]))}
      >
        <ExerciseRow
          exercise={exercise}
          subtitle={isSafeForStage(exercise, stage) ? undefined : 'Ask your clinician first'}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'success' : 'textSecondary'}
            />
          }
        />
      </Touchable>
    );
  }

  const footer = selection.length > 0 && (
    <Button
      label={`Add ${formatCount(selection.length, 'exercise')}`}
      onPress={() => onAdd(selection)}
    />
  );
  return (
    <Modal
      visible={canPresent && !isLocked}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <StackScreen isModal isScrollable={false} title={TITLE} footer={footer} onBack={onClose}>
        <Column fill style={styles.content}>
          <CatalogueGate>
            {(catalogue) => (
              <ExerciseLibrary catalogue={catalogue} renderExercise={renderExercise} />
            )}
          </CatalogueGate>
        </Column>
      </StackScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
