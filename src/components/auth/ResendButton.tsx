import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';

import { Button } from '../Button';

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

  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      disabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}
