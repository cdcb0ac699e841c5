import type { ReactNode } from 'react';

import type { Catalogue } from '@/domain/exercises/catalogue';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

/** Renders `children` once the catalogue is on this phone, and its state until then. */
export function CatalogueGate({
  children,
}: {
  children: (catalogue: Catalogue) => ReactNode;
}): ReactNode {
  const { catalogue, status, retry } = useCatalogue();
  if (catalogue) return children(catalogue);
  if (status === 'loading') return <Skeleton height={72} count={5} />;
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Needs connection"
        message="Go online once to download the exercises. After that, your workouts work offline."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The exercises didn’t download"
      message="Check your connection and try again."
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
