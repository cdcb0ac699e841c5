import { type ReactNode, useState } from 'react';

import { CODE_LENGTH, CodeField } from '@/components/auth/CodeField';
import { ResendButton } from '@/components/auth/ResendButton';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Column } from '@/components/Layout';
import { PageIntro } from '@/components/PageIntro';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/core/routes';
import { useSnackbar } from '@/core/SnackbarProvider';
import { useSignIn } from '@/hooks/auth/useSignIn';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { isPending, error, clearError, requestCode, verifyCode } = useSignIn();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');

  function changeCode(newCode: string): void {
    setCode(newCode);
    clearError();
    if (newCode.length === CODE_LENGTH && !isPending) void verifyCode(email, newCode);
  }

  async function resendCode(): Promise<boolean> {
    const isSent = await requestCode(email);
    if (isSent) {
      setCode('');
      showSnackbar({ text: 'A new code is on its way.' });
    }
    return isSent;
  }

  const footer = (
    <Button
      label="Continue"
      disabled={code.length < CODE_LENGTH}
      isLoading={isPending}
      onPress={() => verifyCode(email, code)}
    />
  );
  return (
    <StackScreen gap="xl" footer={footer}>
      <PageIntro
        title="Check your inbox"
        text={
          <>
            Your code works for 10 minutes. We sent it to{'\n'}
            <Text variant="bodyStrong">{email}</Text>
          </>
        }
      />
      <Column gap="sm">
        <CodeField value={code} hasError={error !== undefined} onChange={changeCode} />
        <FieldError message={error} />
      </Column>
      <ResendButton onResend={resendCode} />
    </StackScreen>
  );
}
