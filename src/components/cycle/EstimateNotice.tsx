import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function EstimateNotice(): ReactNode {
  return (
    <Row gap="xs" justify="center">
      <Icon name="information-circle-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        Estimates only. Not for use as contraception.
      </Text>
    </Row>
  );
}
