import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PushHandler, PushNotification, PushService } from '@/api/device/push-service';

const TOKEN_STORAGE_KEY = 'dev.push-token';
const POLL_INTERVAL_MS = 1000;

type GatewayNotification = {
  title: string;
  message: string;
  data: Record<string, unknown>;
};

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);

  return () => handlers.delete(handler);
}

/** Stands in for APNs and FCM by polling the development push gateway. */
export class PushFake implements PushService {
  readonly platform = Platform.OS === 'android' ? 'android' : 'ios';
  readonly registeredTokens = new Set<string>();

  private readonly notificationHandlers = new Set<PushHandler>();
  private readonly tapHandlers = new Set<PushHandler>();
  private pendingTap: PushNotification | null = null;

  constructor(private readonly gatewayUrl: string) {}

  async register(): Promise<string> {
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);

    if (!this.registeredTokens.has(token)) {
      this.registeredTokens.add(token);
      setInterval(() => void this.pollGateway(token), POLL_INTERVAL_MS);
    }

    return token;
  }

  onNotification(handler: PushHandler): () => void {
    return addHandler(this.notificationHandlers, handler);
  }

  onNotificationTap(handler: PushHandler): () => void {
    if (this.pendingTap !== null) {
      handler(this.pendingTap);
      this.pendingTap = null;
    }

    return addHandler(this.tapHandlers, handler);
  }

  fireNotification(notification: PushNotification): void {
    this.notificationHandlers.forEach((handler) => handler(notification));
  }

  tapNotification(notification: PushNotification): void {
    this.pendingTap = this.tapHandlers.size === 0 ? notification : null;
    this.tapHandlers.forEach((handler) => handler(notification));
  }

  private async pollGateway(token: string): Promise<void> {
    // While the device is offline, the gateway keeps the notifications for a later poll.
    const notifications: GatewayNotification[] = await fetch(
      `${this.gatewayUrl}/devices/${token}/deliveries`,
      { method: 'POST' },
    )
      .then((response) => response.json())
      .catch(() => []);

    for (const { title, message, data } of notifications) {
      this.fireNotification({ title, body: message, data });
    }
  }
}
