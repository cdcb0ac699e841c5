import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { CatalogueGate } from '../../exercises/CatalogueGate';
import { Skeleton } from '../../Skeleton';
import { StackScreen } from '../../StackScreen';

interface Props {
  title: string;
  isLoading: boolean;
}

/** Stands in for a screen whose record is still loading, or was deleted on another phone. */
export function MissingRecordScreen({ title, isLoading }: Props): ReactNode {
  const navigation = useNavigation();
  const emptyState = (
    <EmptyState
      icon="barbell-outline"
      title="This workout is gone"
      message="It was moved or deleted, perhaps on another phone."
    >
      <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
  return (
    <StackScreen title={title}>
      {isLoading ? (
        <CatalogueGate>{() => <Skeleton height={72} count={5} />}</CatalogueGate>
      ) : (
        emptyState
      )}
    </StackScreen>
  );
}
