import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { StackScreen } from '@/components/StackScreen';
import { ThemeProvider } from '@/core/preferences/ThemeProvider';
import type { ScreenProps } from '@/core/routes';
import { formatDate } from '@/domain/dateFormats';
import { useAccount, useIsPremium } from '@/hooks/useAccount';

const REASON_TEXTS = {
  coach: 'You’ve used today’s 10 coach messages. Your message is saved as a draft.',
  photo: 'You’ve used today’s 3 photo scans. Your photo is saved as a draft.',
  adaptation: 'Let your plan grow with you, week by week.',
  none: 'More from your coach, camera and plan.',
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const premiumUntil = useAccount().data?.premiumUntil;
  const isPremium = useIsPremium();
  return (
    <ThemeProvider isAlwaysDark>
      {isPremium && premiumUntil ? (
        <StackScreen
          isModal
          gap="xl"
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          <PremiumBenefits
            title="You have Premium"
            text={`Active until ${formatDate(premiumUntil, 'd MMMM yyyy')}. Manage your subscription in your store account.`}
          />
        </StackScreen>
      ) : (
        <PremiumOffer text={REASON_TEXTS[route.params?.reason ?? 'none']} />
      )}
    </ThemeProvider>
  );
}
