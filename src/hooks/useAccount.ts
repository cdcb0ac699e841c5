import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '@/core/api/queryCache';
import { useMember } from '@/core/auth/MemberProvider';
import type { Schemas } from '@/domain/records';

import { useClockValue, useToday } from './useToday';

export const ACCOUNT_QUERY_KEY = ['account'];

/** The e-mail address, Premium end date and remaining quotas, as last fetched. */
export function useAccount(): UseQueryResult<Schemas['Account']> {
  const { api } = useMember();
  const today = useToday();
  const fetchDateRef = useRef(today);
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => api.request('get', '/account'),
    staleTime: 60_000,
  });
  const { refetch } = query;

  // The quotas reset at local midnight, which can pass while the app is in the foreground.
  useEffect(() => {
    if (fetchDateRef.current === today) return;
    fetchDateRef.current = today;
    void refetch({ cancelRefetch: false });
  }, [today, refetch]);

  return query;
}

export function useIsPremium(): boolean {
  const premiumUntil = useAccount().data?.premiumUntil;
  return useClockValue((now) => premiumUntil != null && new Date(premiumUntil) > now);
}
