import { type ReactNode, useState } from 'react';

import type { ImportAnswers } from '@/domain/import/types';

import { Button } from '../Button';
import { PageIntro } from '../PageIntro';
import { StackScreen } from '../StackScreen';
import { TextField } from '../TextField';

interface Props {
  /** The previous answer, which did not open the ZIP. */
  rejectedPassword: string | undefined;
  onAnswer: (answers: ImportAnswers) => void;
}

export function PasswordStep({ rejectedPassword, onAnswer }: Props): ReactNode {
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const isEmpty = password === '';

  function submitPassword(): void {
    if (!isEmpty) onAnswer({ password });
  }

  return (
    <StackScreen
      title="Import"
      gap="xl"
      footer={<Button label="Continue" disabled={isEmpty} onPress={submitPassword} />}
    >
      <PageIntro
        title="This ZIP has a password"
        text="Enter the one that your old app showed you when you asked for the export."
      />
      <TextField
        label="ZIP password"
        hint="It only opens this file, and Ritu doesn’t keep it."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        value={password}
        error={
          password === rejectedPassword
            ? 'That password didn’t open it. Check for spaces and capitals.'
            : undefined
        }
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </StackScreen>
  );
}
