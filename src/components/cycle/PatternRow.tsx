import type { ReactNode } from 'react';

import type { Pattern } from '@/domain/cycle/patterns';
import { describeEvidence, describeFinding } from '@/domain/cycle/patternText';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { SEGMENT_TONES } from './segmentTones';

function getIcon(pattern: Pattern): IconName {
  if (pattern.kind === 'symptom') return 'pulse';
  if (pattern.metric === 'mood') return pattern.direction === 'higher' ? 'happy' : 'sad';
  return pattern.metric === 'energy' ? 'flash' : 'barbell';
}

export function PatternRow({ pattern }: { pattern: Pattern }): ReactNode {
  return (
    <Row gap="md" align="flex-start" accessible>
      <IconTile icon={getIcon(pattern)} tone={SEGMENT_TONES[pattern.segment]} size={42} />
      <Column fill>
        <Text variant="bodyStrong">{describeFinding(pattern)}</Text>
        <Text variant="caption" color="textSecondary">
          In {describeEvidence(pattern)}
        </Text>
      </Column>
    </Row>
  );
}
