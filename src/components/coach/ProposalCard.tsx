import type { ReactNode } from 'react';

import type { ChatMessage } from '@/domain/coach/messages';
import type { Proposal } from '@/domain/coach/proposals';
import { describeProposal } from '@/domain/coach/proposalText';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BUBBLE_MAX_WIDTH } from './MessageBubble';
import { ProposalActions } from './ProposalActions';

const ICONS: Record<Proposal['type'], IconName> = {
  set_water_goal: 'water',
  set_kcal_target: 'flame',
  log_water: 'water',
  log_weight: 'scale',
  log_food: 'restaurant',
  add_habit: 'checkmark-done',
  set_reminder: 'notifications',
  change_plan: 'barbell',
};

interface Props {
  reply: ChatMessage;
  proposal: Proposal;
}

export function ProposalCard({ reply, proposal }: Props): ReactNode {
  const { catalogue } = useCatalogue();
  const { actionStatus } = reply.data;
  const { title, details } = describeProposal(proposal, {
    today: useToday(),
    units: useUnits(),
    getExerciseName: (exerciseId) => catalogue?.byId.get(exerciseId)?.name,
  });

  return (
    <Card style={{ width: BUBBLE_MAX_WIDTH }}>
      <Row gap="md" align="flex-start">
        <IconTile icon={ICONS[proposal.type]} />
        <Column fill>
          <Text variant="overline">
            {proposal.type.startsWith('log_') ? 'For your diary' : 'Suggested change'}
          </Text>
          <Text variant="section">{title}</Text>
          {details.map((detail, index) => (
            <Text key={index} variant="bodySmall" color="textSecondary">
              {detail}
            </Text>
          ))}
        </Column>
      </Row>
      {actionStatus === 'none' ? (
        <ProposalActions reply={reply} proposal={proposal} title={title} />
      ) : (
        <Row>
          {actionStatus === 'applied' ? (
            <Chip tone="success" icon="checkmark" label="Applied" />
          ) : (
            <Chip tone="neutral" label="Dismissed" />
          )}
        </Row>
      )}
    </Card>
  );
}
