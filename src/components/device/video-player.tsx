import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type VideoPlayerProps = {
  /** A local file, or a URL to stream with `headers`. Changing either restarts the video. */
  uri: string;
  headers?: Record<string, string>;
  accessibilityLabel: string;
  onError: () => void;
};

/** Fills its parent and shows the platform's controls. */
export function NativeVideoPlayer({
  uri,
  headers,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri, headers });
  const isFocused = useIsFocused();

  // A screen stays mounted under the next one, and its sound would go on.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  return <VideoView player={player} accessibilityLabel={accessibilityLabel} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, backgroundColor: 'black' },
});
