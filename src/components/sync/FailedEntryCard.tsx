import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import type { PendingEntry } from '@/core/records/entries';
import { describeRecord } from '@/domain/describeRecord';

import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { FeatureRow } from '../FeatureRow';
import { FieldError } from '../FieldError';
import { Row } from '../Layout';

const REASONS_BY_CODE: Record<string, string> = {
  clock_skew: 'Your phone’s clock looks wrong. Set the date and time automatically, then retry.',
  record_limit_reached: 'Your account has reached its storage limit.',
};

export function FailedEntryCard({ entry }: { entry: PendingEntry }): ReactNode {
  const { sync } = useMember();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => sync.retryFailedEntries([entry]) });
  const discard = useMutation({
    mutationFn: () => sync.discardFailedEntry(entry),
    onSettled: () => setIsConfirming(false),
  });
  const { code = '', detail = '' } = entry.pending.failure ?? {};

  return (
    <Card>
      <FeatureRow
        icon="alert-circle"
        tone="error"
        title={describeRecord(entry.record)}
        text={REASONS_BY_CODE[code] ?? `Ritu couldn’t accept this change. ${detail}`}
      />
      <FieldError
        message={discard.isError ? 'Needs connection to restore the saved copy.' : undefined}
      />
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="destructive"
          label="Discard"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          label="Retry"
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title="Discard this change?"
          message="If your account has an earlier version of this entry, that comes back. Otherwise the entry is removed."
          confirmLabel="Discard change"
          isLoading={discard.isPending}
          onConfirm={() => discard.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
