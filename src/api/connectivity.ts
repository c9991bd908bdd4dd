import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the phone's connectivity and foreground state to React Query until it is stopped. */
export function startConnectivityMonitor(apiUrl: string): () => void {
  // The app needs its own server, not the internet at large, and NetInfo's default probes Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that a probe is under way, so the last known state stands.
    const isOnline = isConnected === false ? false : isInternetReachable;

    if (typeof isOnline === 'boolean') {
      onlineManager.setOnline(isOnline);
    }
  });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });

  return () => {
    stopNetInfo();
    appStateSubscription.remove();
  };
}

/** Calls `listener` when the connection returns or the app comes to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (isActive) {
        listener();
      }
    }),
  );

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Whether the server is reachable. It can lag, so use it to explain and not to skip a request. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
