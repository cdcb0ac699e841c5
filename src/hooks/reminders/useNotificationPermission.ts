import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/core/services/notifier';
import { useServices } from '@/core/services/ServicesProvider';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Read again whenever the app returns to the foreground. */
  permission: NotificationPermission | undefined;
  /** Prompts only if the system still allows it. */
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifier.permission() });
  return {
    permission: data,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await notifier.requestPermission());
    },
  };
}
