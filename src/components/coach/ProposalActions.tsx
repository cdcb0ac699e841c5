import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ChatMessage, setActionStatus } from '@/domain/coach/messages';
import type { Proposal } from '@/domain/coach/proposals';
import { useApplyProposal } from '@/hooks/coach/useApplyProposal';
import { useProposalComparison } from '@/hooks/coach/useProposalComparison';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  reply: ChatMessage;
  proposal: Proposal;
  title: string;
}

/** The lower half of a proposal that awaits her decision. */
export function ProposalActions({ reply, proposal, title }: Props): ReactNode {
  const saveRecords = useSaveRecords();
  const comparison = useProposalComparison(proposal);
  const { applyProposal, isApplying, refusal } = useApplyProposal(
    reply,
    proposal,
    `Applied: ${title}`,
  );
  return (
    <>
      {comparison && (
        <Row
          wrap
          gap="sm"
          accessible
          role="group"
          aria-label={`From ${comparison.before} to ${comparison.after}`}
        >
          <Text variant="bodySmall" color="textSecondary" style={styles.before}>
            {comparison.before}
          </Text>
          <Icon name="arrow-forward" size={14} color="textSecondary" />
          <Text variant="label">{comparison.after}</Text>
        </Row>
      )}
      <FieldError message={refusal} />
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="secondary"
          label="Dismiss"
          disabled={isApplying}
          onPress={() => saveRecords([setActionStatus(reply, 'dismissed')], 'Suggestion dismissed')}
        />
        <Button fill isCompact label="Apply" isLoading={isApplying} onPress={applyProposal} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ before: { textDecorationLine: 'line-through' } });
