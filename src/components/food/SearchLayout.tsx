import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Column } from '../Layout';
import { SearchField } from '../SearchField';

interface Props {
  text: string;
  /** Stays under the field. */
  filters?: ReactNode;
  children: ReactNode;
  onChangeText: (text: string) => void;
}

/** A focused search field above scrolling results, for a screen that does not scroll itself. */
export function SearchLayout({ text, filters, children, onChangeText }: Props): ReactNode {
  return (
    <>
      <Column gap="xs" style={styles.header}>
        <SearchField autoFocus label="Search foods" value={text} onChangeText={onChangeText} />
        {filters}
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  results: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
