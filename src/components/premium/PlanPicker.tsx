import type { ReactNode } from 'react';

import type { BillingPlan } from '@/core/services/billing';

import { OptionList } from '../OptionList';

interface Props {
  plans: BillingPlan[];
  planId: string;
  onChange: (planId: string) => void;
}

export function PlanPicker({ plans, planId, onChange }: Props): ReactNode {
  const options = plans.map(({ id, period, price, monthlyPrice }) => ({
    value: id,
    label: period === 'year' ? 'Yearly' : 'Monthly',
    description: monthlyPrice ? `${monthlyPrice} a month` : 'Cancel any time',
    figure: price,
  }));
  return <OptionList options={options} value={planId} onChange={onChange} />;
}
