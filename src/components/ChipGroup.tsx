import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';

import { Row } from './Layout';

/** Wraps tappable chips, whose 44 pt targets already space the lines apart. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ columnGap: SPACING.sm }}>
      {children}
    </Row>
  );
}
