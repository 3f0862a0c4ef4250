import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import { useDeviceServices, type PermissionStatus } from '@/lib/device/services';

const QUERY_KEY = ['push-permission'];

export interface PushPermission {
  status: PermissionStatus | undefined;
  /** True once the owner has answered the system's prompt on this screen. */
  wasAsked: boolean;
  requestPermission(): void;
}

/** Read again whenever the app returns to the foreground, such as from the phone's Settings. */
export function usePushPermission(isEnabled = true): PushPermission {
  const { notifications } = useDeviceServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    enabled: isEnabled,
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  });
  const request = useMutation({
    meta: { isReadOnly: true },
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
  });
  return { status, wasAsked: request.isSuccess, requestPermission: () => request.mutate() };
}
