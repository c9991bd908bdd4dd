import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/api/services';
import { RewardPicture } from '@/components/rewards/reward-picture';
import { useRunAction } from '@/components/shared/use-run-action';
import type { RewardFields, RewardValues } from '@/core/manage/reward-form';
import { Banner } from '@/ui/feedback/banner';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';

import type { Upload } from '../parts/use-upload';

type PictureFieldProps = {
  control: Control<RewardValues, unknown, RewardFields>;
  rewardId: string;
  upload: Upload;
};

export function PictureField({ control, rewardId, upload }: PictureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const runAction = useRunAction();
  const { field } = useController({ control, name: 'image_key' });
  const [failure, setFailure] = useState<'denied' | 'unreadable' | null>(null);

  async function choosePicture(): Promise<void> {
    const result = await mediaPicker.pickFromLibrary({ includeVideos: false, maxCount: 1 });

    if (result.status !== 'picked') {
      setFailure(result.status === 'denied' ? 'denied' : null);
      return;
    }

    const [photo] = result.files;

    setFailure(photo ? null : 'unreadable');
    if (photo) field.onChange((await upload.uploadFile(photo)).file_key);
  }

  return (
    <Card>
      <RewardPicture rewardId={rewardId} imageKey={field.value} height={140} />
      {failure === 'unreadable' && (
        <Banner tone="danger" message={t('errors.codes.unsupported_media_type')} />
      )}
      {failure === 'denied' && (
        <Banner
          tone="warning"
          message={t('manage.rewards.photosDenied')}
          action={{
            label: t('manage.rewards.openSettings'),
            onPress: () => runAction(() => Linking.openSettings()),
          }}
        />
      )}
      <Row gap={8}>
        <Column fill>
          <Button
            label={t(field.value ? 'manage.rewards.changePicture' : 'manage.rewards.addPicture')}
            icon="image-outline"
            variant="secondary"
            size="small"
            onPress={() => runAction(choosePicture)}
          />
        </Column>
        {field.value !== null && (
          <IconButton
            icon="trash-can-outline"
            variant="muted"
            accessibilityLabel={t('manage.rewards.removePicture')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Card>
  );
}
