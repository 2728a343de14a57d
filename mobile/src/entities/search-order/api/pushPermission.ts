import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type PermissionStatus, useServices } from '@/shared/services';

const PERMISSION_KEY = ['push-permission'];

/** Is undefined until the system has answered, and is read again when the user returns to the app. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission, staleTime: 0 }).data;
}

/** Returns a function that shows the system's permission prompt, if it can still be shown. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: push.register,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  return () => mutate();
}
