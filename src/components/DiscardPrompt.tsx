import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const QUESTION = 'Discard your changes?';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces a sheet's footer. iOS cannot present a second modal beside the open sheet. */
export function DiscardPrompt({ onDiscard, onCancel }: Props): ReactNode {
  useAnnouncement(QUESTION);
  return (
    <>
      <Divider />
      <Text variant="section" role="alert" aria-live="polite" align="center">
        {QUESTION}
      </Text>
      <Row gap="sm">
        <Button fill label="Discard" variant="destructive" onPress={onDiscard} />
        <Button fill label="Keep editing" onPress={onCancel} />
      </Row>
    </>
  );
}
