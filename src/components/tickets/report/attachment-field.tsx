import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { MediaPickResult, PickedMedia } from '@/api/device/media-picker';
import { useServices } from '@/api/services';
import { Gallery } from '@/components/media/gallery';
import type { GalleryItem } from '@/components/media/gallery-viewer';
import { useRunAction } from '@/components/shared/use-run-action';
import {
  MAX_ATTACHMENT_COUNT,
  type AttachmentRefusal,
  checkAttachments,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '@/core/tickets/report';
import { Banner } from '@/ui/feedback/banner';
import { Field } from '@/ui/forms/field';
import { Icon } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Tile } from '@/ui/primitives/tile';
import { Touchable } from '@/ui/primitives/touchable';
import { sizes } from '@/ui/theme/tokens';

import { PickerButtons } from './picker-buttons';

const TILE_SIZE = 83;
const LIMITS = {
  maxCount: MAX_ATTACHMENT_COUNT,
  maxSeconds: MAX_VIDEO_SECONDS,
  maxMegabytes: MAX_VIDEO_MEGABYTES,
};

function toGalleryItem(file: PickedMedia): GalleryItem {
  return {
    id: file.uri,
    kind: file.kind === 'video' ? 'video' : 'image',
    durationSeconds: file.kind === 'video' ? file.durationSeconds : null,
    source: { origin: 'picker', file },
  };
}

type AttachmentFieldProps = {
  files: PickedMedia[];
  onChange: (update: (files: PickedMedia[]) => PickedMedia[]) => void;
  /** Compressing photos takes a moment, and the form must not be sent without them. */
  isPicking: boolean;
  onPickingChange: (isPicking: boolean) => void;
};

export function AttachmentField({
  files,
  onChange,
  isPicking,
  onPickingChange,
}: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const runAction = useRunAction();
  const [refusals, setRefusals] = useState<AttachmentRefusal[]>([]);
  const [isDenied, setIsDenied] = useState(false);
  const freeCount = MAX_ATTACHMENT_COUNT - files.length;

  function addFiles(result: MediaPickResult): void {
    setIsDenied(result.status === 'denied');
    if (result.status !== 'picked') return;

    const checked = checkAttachments(result.files, files.length);

    onChange((current) => [...current, ...checked.accepted]);
    setRefusals([
      ...result.unreadableNames.map((name) => ({ name, reason: 'unreadable' as const })),
      ...checked.refusals,
    ]);
  }

  async function openPicker(pickMedia: () => Promise<MediaPickResult>): Promise<void> {
    setRefusals([]);
    onPickingChange(true);
    await runAction(() => pickMedia().then(addFiles));
    onPickingChange(false);
  }

  function renderRemoveButton({ id }: GalleryItem, label: string): ReactElement {
    return (
      <Touchable
        aria-label={t('tickets.attachments.remove', { label })}
        onPress={() => onChange((current) => current.filter((file) => file.uri !== id))}
        style={styles.removeButton}
      >
        <Tile color="hero" size={24}>
          <Icon name="close" size={16} color="onHero" />
        </Tile>
      </Touchable>
    );
  }

  return (
    <Field label={t('tickets.attachments.label')} hint={t('tickets.attachments.hint', LIMITS)}>
      <Column gap={8}>
        <Gallery
          items={files.map(toGalleryItem)}
          tileSize={TILE_SIZE}
          renderOverlay={renderRemoveButton}
        />
        {refusals.length > 0 && (
          <Banner
            tone="danger"
            message={refusals
              .map(({ name, reason }) => t(`tickets.attachments.${reason}`, { name, ...LIMITS }))
              .join('\n')}
          />
        )}
        {isDenied && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={t('tickets.attachments.deniedTitle')}
            message={t('tickets.attachments.deniedMessage')}
            action={{
              label: t('common.openSettings'),
              onPress: () => runAction(async () => Linking.openSettings()),
            }}
          />
        )}
        {freeCount > 0 && (
          <PickerButtons
            isBusy={isPicking}
            onTakePhoto={() => openPicker(() => mediaPicker.takePhoto())}
            onRecordVideo={() => openPicker(() => mediaPicker.recordVideo(MAX_VIDEO_SECONDS))}
            onOpenLibrary={() =>
              openPicker(() =>
                mediaPicker.pickFromLibrary({ includeVideos: true, maxCount: freeCount }),
              )
            }
          />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
});
