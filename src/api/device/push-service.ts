import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type PushNotification = {
  title: string;
  body: string;
  /** The server's payload. It comes from outside the app, so validate it before use. */
  data: Record<string, unknown>;
};

export type PushHandler = (notification: PushNotification) => void;

type Unsubscribe = () => void;

export type PushService = {
  /** The delivery network that the token belongs to. */
  platform: 'ios' | 'android';
  /** Asks for permission and resolves to the device token. Rejects when either is unavailable. */
  register(): Promise<string>;
  /** Reports notifications that arrive while the app is in the foreground. */
  onNotification(handler: PushHandler): Unsubscribe;
  /** Reports each tap once, including one made before subscribing, such as on a cold start. */
  onNotificationTap(handler: PushHandler): Unsubscribe;
};

const ANDROID_CHANNEL_ID = 'default';

function toPushNotification({ request }: Notifications.Notification): PushNotification {
  const { content, trigger } = request;

  // `content.data` follows the format of Expo's own push service. Sent directly, custom keys sit
  // in the APNs payload or the FCM message, and in `content.data` only on an Android cold start.
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const remoteData = isPush ? (trigger.payload ?? trigger.remoteMessage?.data) : undefined;

  return {
    title: content.title ?? '',
    body: content.body ?? '',
    data: remoteData ?? content.data ?? {},
  };
}

async function registerDevice(): Promise<string> {
  // Android 13 shows no permission prompt until a channel exists. iOS ignores the call.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Promyk',
    importance: Notifications.AndroidImportance.HIGH,
  });

  const permission = await Notifications.requestPermissionsAsync();

  if (!permission.granted) {
    throw new Error(`Notification permission is ${permission.status}`);
  }

  const token = await Notifications.getDevicePushTokenAsync();

  return token.data;
}

function onNotification(handler: PushHandler): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    handler(toPushNotification(notification)),
  );

  return () => subscription.remove();
}

function onNotificationTap(handler: PushHandler): Unsubscribe {
  function consumeResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handler(toPushNotification(response.notification));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  const earlierResponse = Notifications.getLastNotificationResponse();

  if (earlierResponse !== null) {
    consumeResponse(earlierResponse);
  }

  return () => subscription.remove();
}

export function createExpoPushService(): PushService {
  // Without a handler, the system shows nothing while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    register: registerDevice,
    onNotification,
    onNotificationTap,
  };
}
