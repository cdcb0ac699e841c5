import type { ReactNode } from 'react';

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
      <Column align="center">
        {prompts.slice(0, MAX_PROMPT_COUNT).map((prompt) => (
          <Chip key={prompt} label={prompt} onPress={() => onSend(prompt)} />
        ))}
      </Column>
    </EmptyState>
  );
}
