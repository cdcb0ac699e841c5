import type { ReactNode } from 'react';

import { useSnackbar } from '@/core/SnackbarProvider';
import type { LibraryRecord } from '@/hooks/food/useLibraryRecord';

import { EditorScreen } from '../EditorScreen';

interface Props<Data> {
  noun: 'food' | 'recipe' | 'meal';
  record: LibraryRecord<Data>;
  form: { isDirty: boolean; submit: () => Data | undefined };
  /** Replaces closing the screen after a save. */
  onSaved?: (data: Data) => void;
  children: ReactNode;
}

/** The screen that creates, edits or deletes a custom food, a recipe or a saved meal. */
export function LibraryEditor<Data>(props: Props<Data>): ReactNode {
  const { noun, record, form, onSaved, children } = props;
  const showSnackbar = useSnackbar();

  async function saveRecord(): Promise<boolean> {
    const data = form.submit();
    // The invalid field may be scrolled out of view.
    if (!data) showSnackbar({ text: 'Not saved yet. Check the marked fields.' });
    if (!data || !(await record.save(data))) return false;
    onSaved?.(data);
    return onSaved === undefined;
  }

  return (
    <EditorScreen
      title={`${record.data ? 'Edit' : 'New'} ${noun}`}
      saveLabel={`Save ${noun}`}
      isDirty={form.isDirty}
      onSave={saveRecord}
      onDelete={record.remove}
    >
      {children}
    </EditorScreen>
  );
}
