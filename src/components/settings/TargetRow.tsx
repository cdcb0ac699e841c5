import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';
import { describeTarget, type TargetField } from '@/domain/profile/targetFields';
import { useProfile } from '@/hooks/useProfile';

import { SheetRow } from './SheetRow';
import { TargetSheet } from './TargetSheet';

export function TargetRow({ field }: { field: TargetField }): ReactNode {
  const profile = useProfile();
  const { title, customTarget, value, unitSymbol } = describeTarget(profile, field);
  return (
    <SheetRow
      title={title}
      subtitle={profile.customTargets.includes(customTarget) ? 'Set by you' : undefined}
      value={`${formatNumber(value, 1)} ${unitSymbol}`}
      renderSheet={(onClose) => <TargetSheet field={field} onClose={onClose} />}
    />
  );
}
