import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useServices } from '@/api/services';
import { usePickDocument } from '@/components/manage/parts/use-pick-document';
import type { Upload } from '@/components/manage/parts/use-upload';
import { RewardPicture } from '@/components/rewards/reward-picture';
import { useRunAction } from '@/components/shared/use-run-action';
import type { RewardFields, RewardValues } from '@/core/manage/reward-form';
import { Banner } from '@/ui/feedback/banner';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Grid } from '@/ui/primitives/grid';
import { IconButton } from '@/ui/primitives/icon-button';

const PICTURE_MIME_TYPES = ['image/png', 'image/jpeg'];
const MAX_PICTURE_MEGABYTES = 5;

type PictureFieldProps = {
  control: Control<RewardValues, unknown, RewardFields>;
  rewardId: string;
  upload: Upload;
};

export function PictureField({ control, rewardId, upload }: PictureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const pickDocument = usePickDocument();
  const runAction = useRunAction();
  const { field } = useController({ control, name: 'image_key' });
  const [failure, setFailure] = useState<'denied' | 'unreadable' | null>(null);

  async function choosePhoto(): Promise<void> {
    const result = await mediaPicker.pickFromLibrary({ includeVideos: false, maxCount: 1 });

    if (result.status !== 'picked') {
      setFailure(result.status === 'denied' ? 'denied' : null);
      return;
    }

    const [photo] = result.files;

    setFailure(photo ? null : 'unreadable');
    if (photo) field.onChange((await upload.uploadFile(photo)).file_key);
  }

  // A photo is converted to JPEG, while a file keeps a transparent background.
  async function chooseFile(): Promise<void> {
    const file = await pickDocument(PICTURE_MIME_TYPES, MAX_PICTURE_MEGABYTES);

    setFailure(null);
    if (file) field.onChange((await upload.uploadFile(file)).file_key);
  }

  return (
    <Card>
      <View>
        <RewardPicture rewardId={rewardId} imageKey={field.value} height={140} />
        {field.value !== null && (
          <View style={{ position: 'absolute', top: 8, right: 8 }}>
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('manage.rewards.removePicture')}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
      {failure === 'unreadable' && (
        <Banner tone="danger" message={t('errors.codes.unsupported_media_type')} />
      )}
      {failure === 'denied' && (
        <Banner
          tone="warning"
          message={t('manage.rewards.photosDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => runAction(() => Linking.openSettings()),
          }}
        />
      )}
      <Grid gap={8}>
        <Button
          label={t('manage.rewards.fromPhotos')}
          icon="image-outline"
          variant="secondary"
          size="small"
          onPress={() => runAction(choosePhoto)}
        />
        <Button
          label={t('manage.rewards.fromFiles')}
          icon="folder-outline"
          variant="secondary"
          size="small"
          onPress={() => runAction(chooseFile)}
        />
      </Grid>
    </Card>
  );
}
