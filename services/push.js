import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { toPermission } from './permissions';
import { createPushApi } from './pushApi';

// The server names this channel in every Android message.
const CHANNEL_ID = 'default';

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** @typedef {{ token: string, platform: 'ios' | 'android' }} PushToken */
/** @typedef {{ kind: string, ref?: string | null, id?: string }} NotificationData */

/** @returns {PushToken} */
function toPushToken({ type, data }) {
  return { token: data, platform: type };
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tickets, reminders and account',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Returns the PushService of a phone: remote messages, local reminders, and taps on either. */
export function createPushService(api) {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

  return {
    ...createPushApi(api),
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      await createChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    /** Stops remote messages at the device, and removes those on display. */
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    /** Replaces any local notification that has the same `id`. */
    async scheduleLocal({ id, title, body, at, data }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelLocal: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listLocalIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    /** @param {(token: PushToken) => void} listener */
    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    /** @param {(data: NotificationData) => void} listener Also gets the tap that started the app. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
