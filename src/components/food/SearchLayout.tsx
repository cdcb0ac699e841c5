import { type ReactNode, useEffect, useRef } from 'react';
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
  const scrollViewRef = useRef<ScrollView>(null);

  // The best match of a new search is at the top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [text]);

  return (
    <>
      <Column gap="xs" style={styles.header}>
        <SearchField autoFocus label="Search foods" value={text} onChangeText={onChangeText} />
        {filters}
      </Column>
      <ScrollView
        ref={scrollViewRef}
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
