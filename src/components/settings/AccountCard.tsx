import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount, useIsPremium } from '@/hooks/useAccount';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const email = useAccount().data?.email;
  const isPremium = useIsPremium();
  return (
    <ListGroup>
      <ListRow
        icon="person"
        tone="luteal"
        title="Profile and goals"
        subtitle={email ?? undefined}
        onPress={() => navigation.navigate('Profile')}
      />
      <ListRow
        icon="sparkles"
        title="Ritu Premium"
        subtitle={isPremium ? 'Active' : 'Unlimited coach and photo logging'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
