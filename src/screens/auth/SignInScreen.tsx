import { validate as isEmailAddress } from 'email-validator';
import { type ReactNode, useState } from 'react';

import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { LegalLinks } from '@/components/LegalLinks';
import { PageIntro } from '@/components/PageIntro';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useAuthState } from '@/core/auth/AuthProvider';
import type { ScreenProps } from '@/core/routes';
import { useSignIn } from '@/hooks/auth/useSignIn';

const SIGN_UP_INTRO = {
  title: 'Create your account',
  text: 'It keeps your data safe and on every phone you use. We’ll e-mail you a code, so there’s no password.',
};
const SIGN_IN_INTRO = { title: 'Welcome back', text: 'We’ll e-mail you a six-digit code.' };

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const authState = useAuthState();
  const { isPending, error, clearError, requestCode } = useSignIn();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = text.trim();
  const isValid = isEmailAddress(email);
  const isSessionExpired =
    authState.status === 'signedOut' && authState.reason === 'session_expired';

  async function submitEmail(): Promise<void> {
    // The keyboard's send key stays active, and a second code would replace the first.
    if (isPending) return;
    setHasSubmitted(true);
    if (isValid && (await requestCode(email))) navigation.navigate('VerifyCode', { email });
  }

  return (
    <StackScreen
      gap="xl"
      footer={<Button label="Send code" isLoading={isPending} onPress={submitEmail} />}
    >
      <PageIntro {...(route.params.isNewMember ? SIGN_UP_INTRO : SIGN_IN_INTRO)} />
      {isSessionExpired && (
        <Banner
          icon="lock-closed-outline"
          text="Please sign in again. Everything you logged is still on this phone."
        />
      )}
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        value={text}
        error={hasSubmitted && !isValid ? 'Enter an e-mail address like you@example.com.' : error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(newText) => {
          setText(newText);
          clearError();
        }}
        onSubmitEditing={submitEmail}
      />
      <ProviderButtons />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          By continuing, you agree to Ritu’s terms and privacy policy.
        </Text>
        <LegalLinks />
      </Column>
    </StackScreen>
  );
}
