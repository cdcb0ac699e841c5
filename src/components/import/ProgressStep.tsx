import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { StackScreen } from '../StackScreen';
import { Text } from '../Text';

const CONTENT = {
  reading: {
    icon: 'document-text',
    title: 'Reading your file',
    message: 'A large export can take a few minutes. Keep Ritu open. Nothing is added yet.',
    cancelLabel: 'Cancel',
  },
  importing: {
    icon: 'download',
    title: 'Adding your history',
    message: 'Keep Ritu open. If you stop, the same file picks up where it left off.',
    cancelLabel: 'Stop',
  },
} as const;

interface Props {
  task: keyof typeof CONTENT;
  progress: number;
  onCancel: () => void;
}

export function ProgressStep({ task, progress, onCancel }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { cancelLabel, ...content } = CONTENT[task];
  return (
    <StackScreen
      title="Import"
      footer={<Button variant="secondary" label={cancelLabel} onPress={onCancel} />}
    >
      <EmptyState {...content}>
        <ProgressBar progress={progress} label={content.title} height={10} />
        <Text variant="numeral" align="center">
          {Math.floor(progress * 100)}%
        </Text>
      </EmptyState>
    </StackScreen>
  );
}
