import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { getNotificationKind } from '../constants/notifications';
import { useSession } from '../state/session';
import { useMarkRead } from './useNotifications';
import { useServices } from './useServices';

/** Returns a function that opens the screen of an inbox message or of a push's data. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    ({ id, kind, ref, readAt }) => {
      // The message reports a change that the cache may not hold yet.
      queryClient.invalidateQueries({ refetchType: 'none' });
      if (id && !readAt && useSession.getState().token !== null) markRead(id);
      navigation.navigate(...getNotificationKind(kind).getRoute(ref));
    },
    [navigation, queryClient, markRead],
  );
}

export function useNotificationTaps() {
  const { push } = useServices();
  const openNotification = useOpenNotification();
  useEffect(() => push.subscribeToTaps(openNotification), [push, openNotification]);
}
