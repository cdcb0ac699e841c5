import { type ReactNode, useEffect, useState } from 'react';

import { SPACING } from '@/constants/theme';
import { useServices } from '@/core/services/ServicesProvider';

import { SaveButton } from '../SaveButton';
import { Text } from '../Text';

const RESEND_DELAY_SECONDS = 30;

/** `onResend` resolves to whether a code was sent, which restarts the countdown. */
export function ResendButton({ onResend }: { onResend: () => Promise<boolean> }): ReactNode {
  const { clock } = useServices();
  const [sentAt, setSentAt] = useState(() => clock.now().getTime());
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  async function resendCode(): Promise<void> {
    if (await onResend()) setSentAt(clock.now().getTime());
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textSecondary" align="center" style={{ paddingVertical: SPACING.lg }}>
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return <SaveButton variant="link" label="Send a new code" onPress={resendCode} />;
}
