import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import {
  type LibraryItem,
  type LibraryKind,
  describeLibraryItem,
} from '@/domain/food/libraryItems';
import { createDeletion } from '@/domain/records';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { LIBRARY_EMPTY_STATES } from './libraryEmptyStates';

interface Props {
  kind: LibraryKind;
  items: LibraryItem[];
}

function Separator(): ReactNode {
  return <Divider />;
}

export function LibraryList({ kind, items }: Props): ReactNode {
  const navigation = useNavigation();
  const saveRecords = useSaveRecords();

  function openEditor({ id }: LibraryItem): void {
    if (kind === 'meals') navigation.navigate('SavedMeal', { mealId: id });
    else navigation.navigate(kind === 'recipes' ? 'Recipe' : 'CustomFood', { foodId: id });
  }

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    const labels = describeLibraryItem(item);
    if (item.type !== 'servingSize') {
      const icon = `${LIBRARY_EMPTY_STATES[kind].icon}-outline` as const;
      return <ListRow {...labels} icon={icon} onPress={() => openEditor(item)} />;
    }
    const deleteButton = (
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={`Delete ${labels.title}, ${labels.subtitle}`}
        onPress={() => saveRecords([createDeletion(item)], `${labels.title} deleted`)}
      />
    );
    return <ListRow {...labels} icon="cafe-outline" trailing={deleteButton} />;
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState {...LIBRARY_EMPTY_STATES[kind]} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={kind}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
