import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { FoodChoice, FoodPortion } from '@/domain/food/types';
import { useFoodLibrary } from '@/hooks/food/useFoodLibrary';

import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { StackScreen } from '../StackScreen';
import { PortionSheet } from './PortionSheet';
import { SearchLayout } from './SearchLayout';
import { SearchResults } from './SearchResults';

interface Props {
  title: string;
  /** Called with the chosen portion, or with none if she goes back. */
  onFinish: (portions: FoodPortion[]) => void;
}

/** Replaces an editor's screen while she searches for one food to add to it. */
export function FoodPicker({ title, onFinish }: Props): ReactNode {
  const navigation = useNavigation();
  const library = useFoodLibrary();
  const [text, setText] = useState('');
  const [choice, setChoice] = useState<FoodChoice | null>(null);
  const pickPortion = (portion: FoodPortion): void => onFinish([portion]);
  usePreventRemove(true, () => onFinish([]));

  return (
    <StackScreen title={title} isScrollable={false}>
      <SearchLayout text={text} onChangeText={setText}>
        {library ? (
          <SearchResults
            library={library}
            query={text.trim().toLowerCase()}
            onSelect={setChoice}
            onAdd={pickPortion}
          />
        ) : (
          <Skeleton height={52} count={5} />
        )}
        <Button
          variant="link"
          icon="add"
          label="Create a food"
          onPress={() => navigation.navigate('CustomFood', { name: text.trim() })}
        />
      </SearchLayout>
      {choice && (
        <PortionSheet
          choice={choice}
          submitLabel="Add"
          onSubmit={pickPortion}
          onClose={() => setChoice(null)}
        />
      )}
    </StackScreen>
  );
}
