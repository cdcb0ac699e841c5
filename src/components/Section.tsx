import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** Content under an uppercase header. */
export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Column>
  );
}
