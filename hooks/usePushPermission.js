import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices';

const PERMISSION_KEY = ['pushPermission'];

/** `permission` is undefined until known, and is read again when the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
  }

  async function openSettings() {
    await push.openSettings();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  }

  return { permission, requestPermission, openSettings };
}
