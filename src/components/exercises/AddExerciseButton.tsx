import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Exercise } from '@/domain/exercises/catalogue';

import { Button } from '../Button';
import { Column } from '../Layout';
import { StackScreen } from '../StackScreen';
import { CatalogueGate } from './CatalogueGate';
import { ExerciseLibrary } from './ExerciseLibrary';

interface Props {
  label?: string;
  variant?: 'primary' | 'secondary' | 'link';
  disabled?: boolean;
  onAdd: (exercise: Exercise) => void;
}

/** Opens the library over the current screen, to pick one exercise. */
export function AddExerciseButton({
  label = 'Add an exercise',
  variant = 'secondary',
  disabled,
  onAdd,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  function pickExercise(exercise: Exercise): void {
    closePicker();
    onAdd(exercise);
  }

  return (
    <>
      <Button
        icon="add"
        label={label}
        variant={variant}
        isCompact={variant === 'link'}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={closePicker}
        >
          <StackScreen isModal isScrollable={false} title={label} onBack={closePicker}>
            <Column fill style={styles.content}>
              <CatalogueGate>
                {(catalogue) => <ExerciseLibrary catalogue={catalogue} onSelect={pickExercise} />}
              </CatalogueGate>
            </Column>
          </StackScreen>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
