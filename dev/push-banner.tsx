import Constants from 'expo-constants';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { PushNotification } from '@/api/device/push-service';

import type { PushFake } from './push-fake';

const VISIBLE_MS = 6000;

/** Stands in for the system's notification banner. */
export function PushBanner({ pushFake }: { pushFake: PushFake }): ReactElement | null {
  const [notification, setNotification] = useState<PushNotification | null>(null);

  useEffect(() => pushFake.onNotification(setNotification), [pushFake]);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_MS);

    return () => clearTimeout(timer);
  }, [notification]);

  if (notification === null) {
    return null;
  }

  return (
    <Pressable
      role="button"
      testID="push-banner"
      style={styles.banner}
      onPress={() => {
        setNotification(null);
        pushFake.tapNotification(notification);
      }}
    >
      <Text style={styles.title}>{notification.title}</Text>
      <Text style={styles.body}>{notification.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Constants.statusBarHeight + 8,
    right: 8,
    left: 8,
    gap: 2,
    padding: 14,
    borderRadius: 18,
    backgroundColor: '#2C2C2E',
  },
  title: { color: 'white', fontSize: 15, fontWeight: '600' },
  body: { color: 'white', fontSize: 15 },
});
