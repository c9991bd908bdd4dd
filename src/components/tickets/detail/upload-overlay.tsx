import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUploadPercent } from '@/api/tickets/attachment-upload';
import type { AttachmentView } from '@/api/tickets/ticket-view';
import { Icon } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Tile } from '@/ui/primitives/tile';
import { radii } from '@/ui/theme/tokens';

type UploadOverlayProps = { attachment: AttachmentView; label: string };

/** Covers the thumbnail of a file that has not arrived yet. */
export function UploadOverlay({ attachment, label }: UploadOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const percent = useUploadPercent(attachment.id);
  const { status } = attachment.sync;

  if (status === 'synced') return null;

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={`${label}: ${t(`outbox.${status}`)}`}
      aria-valuenow={percent ?? 0}
      aria-valuemin={0}
      aria-valuemax={100}
      align="center"
      justify="center"
      style={styles.overlay}
    >
      <Tile color="hero" size={36}>
        {percent === null ? (
          <Icon
            name={status === 'failed' ? 'alert-circle-outline' : 'clock-outline'}
            color="onHero"
          />
        ) : (
          <Text variant="badge" color="onHero" isTabular maxFontSizeMultiplier={1}>
            {`${percent}%`}
          </Text>
        )}
      </Tile>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    // Keeps the indicator above a video's duration.
    paddingBottom: 20,
    borderRadius: radii.input,
    backgroundColor: 'rgba(11, 22, 19, 0.3)',
    pointerEvents: 'none',
  },
});
