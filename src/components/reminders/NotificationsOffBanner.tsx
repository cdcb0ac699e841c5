import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '../Banner';

export function NotificationsOffBanner(): ReactNode {
  return (
    <Banner
      icon="notifications-off-outline"
      tone="primary"
      text="Notifications are off for Ritu, so reminders can’t reach you."
      action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
    />
  );
}
