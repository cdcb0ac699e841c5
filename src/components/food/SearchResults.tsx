import type { ReactNode } from 'react';

import type { FoodLibrary } from '@/domain/food/library';
import { mergeSearchResults } from '@/domain/food/searchResults';
import { useCatalogueSearch } from '@/hooks/food/useCatalogueSearch';

import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { Attribution } from './Attribution';
import { type ChoiceHandlers, ChoiceSection } from './ChoiceSection';

const FAILURE_TEXTS = {
  offline: 'Needs connection for the full catalogue. Foods saved on this phone still work.',
  failed: 'Ritu couldn’t search the catalogue. Foods saved on this phone still work.',
};

interface Props extends ChoiceHandlers {
  library: FoodLibrary;
  /** Trimmed and in lower case. */
  query: string;
}

/** Her foods, then the catalogue's. */
export function SearchResults({ library, query, ...handlers }: Props): ReactNode {
  const { foods, status, retry } = useCatalogueSearch(query);
  const { own, catalogue } = mergeSearchResults(library, foods, query);
  const isEmpty = own.length + catalogue.length === 0 && status !== 'loading';
  return (
    <>
      {(status === 'offline' || status === 'failed') && (
        <Banner
          icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          text={FAILURE_TEXTS[status]}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      <ChoiceSection
        title={query ? 'Your foods' : 'Your recent foods'}
        choices={own}
        {...handlers}
      />
      <ChoiceSection title="Catalogue" choices={catalogue} {...handlers} />
      {status === 'loading' && catalogue.length === 0 && <Skeleton height={52} count={4} />}
      {isEmpty && query === '' && (
        <EmptyState
          icon="search"
          title="What did you eat?"
          message="Search in English, Hinglish or Hindi. Foods you log appear here next time."
        />
      )}
      {isEmpty && query !== '' && (
        <EmptyState
          icon="restaurant"
          title={status === 'ready' ? 'No match for that' : 'No match on this phone'}
          message={
            status === 'ready'
              ? 'Try another name or fewer words.'
              : 'Try again later, or create the food yourself.'
          }
        />
      )}
      <Attribution foods={[...own, ...catalogue].map((choice) => choice.food)} />
    </>
  );
}
