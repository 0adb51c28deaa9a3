import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsSignedIn } from '../state/session';
import { usePagedQuery } from './usePagedQuery';
import { PLAYER_KEY, usePlayer } from './usePlayer';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

const INBOX_KEY = ['notifications', 'inbox'];
const PREFERENCES_KEY = ['notifications', 'preferences'];

export function useNotifications() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: INBOX_KEY,
    enabled: useIsSignedIn(),
    fetchPage: (cursor) => api.GET('/notifications', { params: { query: { cursor } } }),
  });
}

/** Returns 0 until the count is known. */
export function useUnreadCount() {
  return usePlayer().data?.unreadNotificationCount ?? 0;
}

function useInboxMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        [INBOX_KEY, PLAYER_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}

/** `mutate` takes a notification's id. */
export function useMarkRead() {
  const { api } = useServices();
  return useInboxMutation((id) =>
    api.POST('/notifications/{notification_id}/read', {
      params: { path: { notification_id: id } },
    }),
  );
}

/** `mutate` takes the newest id on screen, so that a message arriving meanwhile stays unread. */
export function useMarkAllRead() {
  const { api } = useServices();
  return useInboxMutation((throughId) => api.POST('/notifications/read', { body: { throughId } }));
}

export function useNotificationPreferences() {
  const { api } = useServices();
  return usePlayerQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.GET('/notification-preferences'),
  });
}

export function useSaveNotificationPreferences() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // A shared scope sends quick changes one at a time, so the last one is what the server keeps.
    scope: { id: 'notificationPreferences' },
    mutationFn: (preferences) => push.schedule(preferences),
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}
