import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import type { VoiceMode } from '@/hooks/coach/useVoiceMode';

import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { RoundButton } from './RoundButton';

const PHASES = {
  listening: {
    title: 'Listening…',
    hint: 'Say what’s on your mind',
    icon: 'pause',
    action: 'Pause',
  },
  thinking: {
    title: 'Thinking…',
    hint: 'One moment',
    icon: 'ellipsis-horizontal',
    action: 'Waiting for the reply',
  },
  speaking: {
    title: 'Speaking',
    hint: 'Tap the mic to interrupt',
    icon: 'mic',
    action: 'Interrupt',
  },
  paused: {
    title: 'Paused',
    hint: 'Tap the mic when you’re ready',
    icon: 'mic',
    action: 'Listen again',
  },
} as const;

interface Props {
  phase: keyof typeof PHASES;
  voiceMode: VoiceMode;
}

/** Replaces the composer during a voice conversation. */
export function VoicePanel({ phase, voiceMode }: Props): ReactNode {
  // She does not touch the screen while she talks, and the screen lock would end the conversation.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { transcript, startListening, pauseListening, stopVoiceMode } = voiceMode;
  const { title, hint, icon, action } = PHASES[phase];
  return (
    <Card tone="primary">
      <Row gap="md">
        <RoundButton
          icon={icon}
          label={action}
          disabled={phase === 'thinking'}
          onPress={phase === 'listening' ? pauseListening : startListening}
        />
        <Column fill aria-live="polite">
          <Text variant="section">{title}</Text>
          <Text variant="bodySmall" numberOfLines={4}>
            {(phase === 'listening' && transcript) || hint}
          </Text>
        </Column>
        <IconButton icon="close" label="End voice mode" onPress={stopVoiceMode} />
      </Row>
    </Card>
  );
}
