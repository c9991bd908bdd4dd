import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlayerProps } from '@/components/device/video-player';

/** A video element cannot send headers, so the whole file is fetched first. */
export function BrowserVideoPlayer({
  uri,
  headers,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  const [source, setSource] = useState<string>();
  const fetchVideo = useEffectEvent((videoUri: string) => fetch(videoUri, { headers }));
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fetchVideo(uri)
      .then((response) => response.blob())
      .then((blob) => setSource(URL.createObjectURL(blob)))
      .catch(() => reportError());
  }, [uri]);

  return (
    <video
      controls
      src={source}
      aria-label={accessibilityLabel}
      className="video-player"
      onError={onError}
    />
  );
}
