import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../../lib/services';

const QUERY_KEY = ['reminderPermission'];

export function useReminderPermission() {
  const { platform, queryClient } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => platform.reminders.hasPermission(),
    // It can change in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: () => platform.reminders.requestPermission(),
    onSuccess: isGranted => queryClient.setQueryData(QUERY_KEY, isGranted),
  });
  return {
    isGranted: query.data,
    wasRefused: request.data === false,
    requestPermission: () => request.mutate(),
  };
}
