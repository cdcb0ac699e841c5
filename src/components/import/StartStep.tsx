import { type ReactNode, useState } from 'react';

import type { ImportSource } from '@/domain/import/types';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { PageIntro } from '../PageIntro';
import { Section } from '../Section';
import { StackScreen } from '../StackScreen';
import { SOURCE_GUIDES } from './sourceGuides';
import { SourceGuideSheet } from './SourceGuideSheet';

interface Props {
  isPicking: boolean;
  onPickFiles: () => void;
}

export function StartStep({ isPicking, onPickFiles }: Props): ReactNode {
  const [guideSource, setGuideSource] = useState<ImportSource>();
  const footer = (
    <Button label="Choose file" icon="folder-open" isLoading={isPicking} onPress={onPickFiles} />
  );
  return (
    <StackScreen title="Import" gap="lg" footer={footer}>
      <PageIntro
        title="Bring your history"
        text="Export a file from your old app and choose it here. You’ll see what’s in it before anything is added."
      />
      <Section title="How to export from">
        <ListGroup>
          {Object.entries(SOURCE_GUIDES).map(([source, { name, contents, icon, tone }]) => (
            <ListRow
              key={source}
              title={name}
              subtitle={contents}
              leading={<IconTile icon={icon} tone={tone} size={36} />}
              onPress={() => setGuideSource(source as ImportSource)}
            />
          ))}
        </ListGroup>
      </Section>
      <Banner
        icon="lock-closed-outline"
        text="The file is read on this phone. Only what you import is saved to your account."
      />
      {guideSource && (
        <SourceGuideSheet source={guideSource} onClose={() => setGuideSource(undefined)} />
      )}
    </StackScreen>
  );
}
