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
    icon: 'stop',
    action: 'Stop listening',
  },
  thinking: { title: 'Thinking…', hint: 'One moment', icon: 'ellipsis-horizontal', action: 'Stop' },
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

/** Replaces the composer during a voice conversation. */
export function VoicePanel({
  state,
  transcript,
  startListening,
  stopVoiceMode,
}: VoiceMode): ReactNode {
  if (state.phase === 'off') return null;
  const { title, hint, icon, action } = PHASES[state.phase];
  return (
    <Card tone="primary">
      <Row gap="md">
        <RoundButton
          icon={icon}
          label={action}
          onPress={icon === 'mic' ? startListening : stopVoiceMode}
        />
        <Column fill aria-live="polite">
          <Text variant="section">{title}</Text>
          <Text variant="bodySmall" numberOfLines={4}>
            {transcript || hint}
          </Text>
        </Column>
        <IconButton icon="close" label="End voice mode" onPress={stopVoiceMode} />
      </Row>
    </Card>
  );
}
