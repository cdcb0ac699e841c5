import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { SaveButton } from './SaveButton';
import { Skeleton } from './Skeleton';
import { StackScreen } from './StackScreen';

/** Resolves to whether the screen should close. */
type EditorAction = () => Promise<boolean>;

interface Props {
  title: string;
  saveLabel: string;
  isDirty: boolean;
  canSave?: boolean;
  children: ReactNode;
  onSave: EditorAction;
  onDelete?: EditorAction;
}

export function EditorSkeleton(): ReactNode {
  return (
    <StackScreen>
      <Skeleton height={72} count={4} />
    </StackScreen>
  );
}

/** A form's screen. Leaving it with unsaved changes asks first. */
export function EditorScreen(props: Props): ReactNode {
  const { title, saveLabel, isDirty, canSave = true, children, onSave, onDelete } = props;
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFinishedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  async function runAction(action: EditorAction): Promise<void> {
    Keyboard.dismiss();
    if (!(await action())) return;
    isFinishedRef.current = true;
    navigation.goBack();
  }

  return (
    <StackScreen
      title={title}
      gap="lg"
      action={
        onDelete && (
          <IconButton icon="trash-outline" label="Delete" onPress={() => runAction(onDelete)} />
        )
      }
      footer={
        <SaveButton label={saveLabel} disabled={!canSave} onPress={() => runAction(onSave)} />
      }
    >
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}
