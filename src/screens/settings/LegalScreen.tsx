import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { Column } from '@/components/Layout';
import { LEGAL_PAGES } from '@/components/settings/legalPages';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/core/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { page } = route.params;
  if (page === 'disclaimer') {
    return (
      <StackScreen title="Medical disclaimer">
        <Disclaimer />
      </StackScreen>
    );
  }
  const { title, paragraphs } = LEGAL_PAGES[page];
  return (
    <StackScreen title={title} gap="xl">
      {paragraphs.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text variant="section" role="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
      ))}
    </StackScreen>
  );
}
