import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';

const MAX_PROMPT_COUNT = 3;

interface Props {
  prompts: string[];
  onSend: (text: string) => void;
}

/** Stands in for the thread before her first message. */
export function CoachIntro({ prompts, onSend }: Props): ReactNode {
  return (
    <EmptyState
      icon="sparkles"
      title="Ask me anything about your day"
      message="I answer from your own logs. Tell me “2 roti and dal for lunch” and I’ll log it for you."
    >
      <Column align="center" style={styles.prompts}>
        {prompts.slice(0, MAX_PROMPT_COUNT).map((prompt) => (
          <Chip key={prompt} label={prompt} onPress={() => onSend(prompt)} />
        ))}
      </Column>
    </EmptyState>
  );
}

// The prompts are wider than the buttons for which `EmptyState` is padded.
const styles = StyleSheet.create({ prompts: { marginHorizontal: -SPACING.xl } });
