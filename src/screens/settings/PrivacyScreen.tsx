import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { SheetRow } from '@/components/settings/SheetRow';
import { Spinner } from '@/components/Spinner';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { AppLockContext } from '@/core/appLock';
import { useRequiredContext } from '@/core/useRequiredContext';
import { useExportData } from '@/hooks/settings/useExportData';

export function PrivacyScreen(): ReactNode {
  const appLock = useRequiredContext(AppLockContext);
  const dataExport = useExportData();
  return (
    <StackScreen title="Privacy and data" gap="xl">
      <Section
        title="On this phone"
        footnote="The lock also hides Ritu in the app switcher. With or without it, your data on this phone is encrypted."
      >
        <ListGroup>
          <SwitchRow
            icon="lock-closed"
            tone="fertile"
            title="App lock"
            subtitle="Face, fingerprint or passcode"
            value={appLock.isEnabled}
            onChange={appLock.setEnabled}
          />
        </ListGroup>
      </Section>
      <Section
        title="Your account"
        footnote="Ritu has no ads or trackers, and never sells your data."
      >
        <ListGroup>
          <ListRow
            icon="share-outline"
            tone="water"
            title="Export my data"
            subtitle="Everything, as one JSON file"
            disabled={dataExport.isPending}
            trailing={dataExport.isPending && <Spinner label="Exporting" />}
            onPress={() => dataExport.mutate()}
          />
          <SheetRow
            icon="trash"
            tone="error"
            title="Delete account"
            subtitle="Erases everything, for good"
            renderSheet={(onClose) => <DeleteAccountSheet onClose={onClose} />}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
