import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PhotoDraft } from '@/domain/food/photoDraft';
import { getScanStatus, type ScanStatus } from '@/hooks/food/getScanStatus';
import type { PhotoLog } from '@/hooks/food/usePhotoLog';
import { useIsPremium } from '@/hooks/useAccount';

import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Spinner } from '../Spinner';
import { StackScreen } from '../StackScreen';
import { Text } from '../Text';
import { PhotoPreview } from './PhotoPreview';
import { SearchInsteadButton } from './SearchInsteadButton';

const NOTICES: Record<ScanStatus, { icon?: IconName; title: string; message: string }> = {
  scanning: { title: 'Looking at your plate…', message: 'Nothing is logged until you confirm.' },
  waiting: {
    icon: 'time-outline',
    title: 'Your photo is waiting',
    message: 'Scan it now, or discard it to take another.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Needs connection',
    message: 'Your photo is saved on this phone. Scan it when you’re back online.',
  },
  overQuota: {
    icon: 'sparkles-outline',
    title: 'You’ve used today’s free scans',
    message: 'Your photo is saved for tomorrow. Premium has no daily limit.',
  },
  unreadable: {
    icon: 'image-outline',
    title: 'That photo couldn’t be read',
    message: 'It didn’t count as a scan. Try another photo.',
  },
  busy: {
    icon: 'hourglass-outline',
    title: 'Ritu is busy right now',
    message: 'Your photo is saved. Try again in a moment.',
  },
};

interface Props {
  photoLog: PhotoLog;
  draft: PhotoDraft;
}

/** The photo screen while the photo has no scan result: in progress, or why there is none. */
export function PhotoUpload({ photoLog, draft }: Props): ReactNode {
  const navigation = useNavigation();
  const status = getScanStatus(photoLog, useIsPremium());
  const { icon, title, message } = NOTICES[status];

  function renderPrimaryAction(): ReactNode {
    if (status === 'overQuota') {
      const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'photo' });
      return <Button label="See Premium" onPress={openPaywall} />;
    }
    if (status === 'unreadable') {
      return <Button label="Use another photo" onPress={photoLog.discardDraft} />;
    }
    const label = status === 'waiting' ? 'Scan photo' : 'Try again';
    return <Button label={label} onPress={() => photoLog.scanPhoto(draft)} />;
  }

  const footer = status !== 'scanning' && (
    <>
      {renderPrimaryAction()}
      <SearchInsteadButton target={draft.target} />
    </>
  );
  return (
    <StackScreen isModal title="Log from a photo" footer={footer}>
      <PhotoPreview uri={draft.photoUri} aspectRatio={1.2} onDiscard={photoLog.discardDraft} />
      <Card accessible aria-live="polite">
        <Row gap="md">
          {icon ? <IconTile icon={icon} size={44} /> : <Spinner size="large" />}
          <Column fill>
            <Text variant="section">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {message}
            </Text>
          </Column>
        </Row>
      </Card>
      {status === 'scanning' && <Skeleton height={58} count={2} />}
    </StackScreen>
  );
}
