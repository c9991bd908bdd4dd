import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useVideoSource } from '@/api/media/hooks';
import type { MediaSource } from '@/api/media/types';
import { useDeviceViews } from '@/components/device/device-views';
import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { spacing } from '@/ui/theme/tokens';

type MediaVideoProps = { source: MediaSource; accessibilityLabel: string };

/** Fills its parent with a player, or with the loading or failed state of one. */
export function MediaVideo({ source, accessibilityLabel }: MediaVideoProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useDeviceViews();
  const { data, isFetching, refetch } = useVideoSource(source);
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback(): Promise<void> {
    const { isError } = await refetch();

    setHasFailed(isError);
  }

  if (data && !hasFailed) {
    return (
      <VideoPlayer
        {...data}
        accessibilityLabel={accessibilityLabel}
        onError={() => setHasFailed(true)}
      />
    );
  }

  return (
    <Column
      fill
      align="center"
      justify="center"
      style={{ padding: spacing.gutter, backgroundColor: 'black' }}
    >
      {isFetching ? (
        <ActivityIndicator color="white" aria-label={t('common.loading')} />
      ) : (
        <>
          <Text role="alert" color="onHero" align="center">
            {t('media.videoFailed')}
          </Text>
          <Button label={t('common.retry')} variant="accent" size="small" onPress={retryPlayback} />
        </>
      )}
    </Column>
  );
}
