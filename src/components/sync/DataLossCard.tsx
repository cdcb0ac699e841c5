import type { ReactNode } from 'react';

import { useMember } from '@/core/auth/MemberProvider';

import { Button } from '../Button';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';

export function DataLossCard(): ReactNode {
  const { sync } = useMember();
  return (
    <Card>
      <FeatureRow
        icon="warning"
        tone="error"
        title="Some data couldn’t be read"
        text="Ritu downloads it again from your account. Anything that hadn’t synced yet may be missing, so check your latest entries."
      />
      <Button
        isCompact
        variant="secondary"
        label="Got it"
        onPress={() => sync.dismissDataLossNotice()}
      />
    </Card>
  );
}
