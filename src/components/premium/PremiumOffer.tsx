import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/core/services/ServicesProvider';
import { usePurchase } from '@/hooks/premium/usePurchase';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { LegalLinks } from '../LegalLinks';
import { Skeleton } from '../Skeleton';
import { StackScreen } from '../StackScreen';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { PlanPicker } from './PlanPicker';
import { CompactPremiumBenefits, PremiumBenefits } from './PremiumBenefits';
import { PurchaseBanner } from './PurchaseBanner';

const TITLE = 'Ritu Premium';
/** Below this window height, the logo and the full benefits would push the plans out of view. */
const MIN_REGULAR_HEIGHT = 780;

export function PremiumOffer({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const { billing } = useServices();
  const {
    data: plans = [],
    isPending,
    isError,
    refetch,
  } = useQuery({ queryKey: ['billingPlans'], queryFn: () => billing.plans() });
  const { outcome, isBusy, buyPlan, restorePurchase } = usePurchase();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const plan = plans.find(({ id }) => id === chosenPlanId) ?? plans[0];

  const footer = (
    <>
      <PurchaseBanner outcome={outcome} />
      {plan ? (
        <>
          <Text variant="caption" color="textSecondary" align="center" maxScale={1.3}>
            {plan.price} a {plan.period}. Renews until you cancel in your store account.
          </Text>
          <Button label="Continue" isLoading={isBusy} onPress={() => buyPlan(plan.id)} />
        </>
      ) : (
        <Button
          variant="secondary"
          label="Keep using Ritu for free"
          onPress={() => navigation.goBack()}
        />
      )}
      <LegalLinks>
        {plan && <TextLink label="Restore purchase" disabled={isBusy} onPress={restorePurchase} />}
      </LegalLinks>
    </>
  );

  function renderPlans(): ReactNode {
    if (isPending) return <Skeleton height={72} count={2} />;
    if (isError)
      return (
        <Banner
          icon="cloud-offline-outline"
          text="Needs connection to load the plans."
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      );
    if (!plan)
      return (
        <Banner
          icon="storefront-outline"
          text="Premium can’t be bought in this version of Ritu. Your free messages and scans renew at midnight."
        />
      );
    return <PlanPicker plans={plans} planId={plan.id} onChange={setChosenPlanId} />;
  }

  return (
    <StackScreen
      isModal
      title={isCompact ? TITLE : undefined}
      gap={isCompact ? 'md' : 'xl'}
      footer={footer}
    >
      {isCompact ? (
        <CompactPremiumBenefits text={text} />
      ) : (
        <PremiumBenefits title={TITLE} text={text} />
      )}
      {renderPlans()}
      <Text variant="caption" color="textSecondary" align="center">
        Tracking is always free.
      </Text>
    </StackScreen>
  );
}
