import type { ReactNode } from 'react';

import { type ChatMessage, setActionStatus } from '@/domain/coach/messages';
import type { Proposal } from '@/domain/coach/proposals';
import { describeProposal } from '@/domain/coach/proposalText';
import { useApplyProposal } from '@/hooks/coach/useApplyProposal';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useUnits } from '@/hooks/useProfile';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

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

export function ProposalCard({
  reply,
  proposal,
}: {
  reply: ChatMessage;
  proposal: Proposal;
}): ReactNode {
  const { catalogue } = useCatalogue();
  const saveRecords = useSaveRecords();
  const { actionStatus } = reply.data;
  const { title, details } = describeProposal(proposal, {
    today: useToday(),
    units: useUnits(),
    getExerciseName: (exerciseId) => catalogue?.byId.get(exerciseId)?.name,
  });
  const application = useApplyProposal(reply, proposal, `Applied: ${title}`);

  return (
    <Card style={{ width: '88%' }}>
      <Row gap="md">
        <IconTile icon={ICONS[proposal.type]} />
        <Column fill>
          <Text variant="overline">Suggested change</Text>
          <Text variant="section">{title}</Text>
        </Column>
      </Row>
      {details.length > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {details.join('\n')}
        </Text>
      )}
      {actionStatus === 'none' ? (
        <>
          <FieldError message={application.data ?? undefined} />
          <Row gap="sm">
            <Button
              fill
              isCompact
              variant="secondary"
              label="Dismiss"
              disabled={application.isPending}
              onPress={() =>
                saveRecords([setActionStatus(reply, 'dismissed')], 'Suggestion dismissed')
              }
            />
            <Button
              fill
              isCompact
              label="Apply"
              isLoading={application.isPending}
              onPress={() => application.mutate()}
            />
          </Row>
        </>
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
