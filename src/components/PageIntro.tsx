import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

/** The large title and explanation at the top of a one-question screen. */
export function PageIntro({ title, text }: { title: string; text: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{text}</Text>
    </Column>
  );
}
