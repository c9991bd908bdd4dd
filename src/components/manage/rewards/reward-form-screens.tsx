import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRewardActions, useStaffReward } from '@/api/manage/rewards';
import type { Reward } from '@/api/rewards/queries';
import { EditorScreen } from '@/components/manage/parts/editor-screen';
import { FormLocalizedFields, FormNumberField } from '@/components/manage/parts/fields';
import { RecordGate } from '@/components/manage/parts/record-gate';
import { useUpload } from '@/components/manage/parts/use-upload';
import { type RewardFields, rewardSchema, toRewardValues } from '@/core/manage/reward-form';
import { FormSwitch } from '@/ui/forms/form-fields';
import { Card } from '@/ui/primitives/card';

import { PictureField } from './picture-field';

export function NewRewardScreen(): ReactElement {
  return <RewardForm reward={null} />;
}

export function EditRewardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordGate query={useStaffReward(id)}>{(reward) => <RewardForm reward={reward} />}</RecordGate>
  );
}

function RewardForm({ reward }: { reward: Reward | null }): ReactElement {
  const { t } = useTranslation();
  const { createReward, updateReward } = useRewardActions();
  const upload = useUpload('reward_image');
  // A refetch replaces `reward`, while the fields keep the values that they were opened with.
  const [openedReward] = useState(reward);
  const [id] = useState(() => reward?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(rewardSchema),
    defaultValues: toRewardValues(reward),
    mode: 'onTouched',
  });
  const { control } = form;

  function saveReward(fields: RewardFields): Promise<unknown> {
    return openedReward ? updateReward(openedReward, fields) : createReward(id, fields);
  }

  return (
    <EditorScreen
      title={t('manage.rewards.formTitle')}
      form={form}
      onSave={saveReward}
      uploadFraction={upload.fraction}
    >
      <PictureField control={control} rewardId={id} upload={upload} />
      <FormLocalizedFields
        control={control}
        names={['name.pl', 'name.en']}
        label={t('manage.rewards.name')}
        isRequired
      />
      <FormNumberField
        control={control}
        name="points_cost"
        label={t('manage.rewards.cost')}
        unit={t('manage.rewards.pointsUnit')}
      />
      <FormNumberField
        control={control}
        name="stock"
        label={t('manage.rewards.stock')}
        unit={t('manage.rewards.stockUnit')}
      />
      <Card>
        <FormSwitch control={control} name="active" label={t('manage.rewards.active')} />
      </Card>
      <FormLocalizedFields
        control={control}
        names={['description.pl', 'description.en']}
        label={t('manage.rewards.description')}
        multiline
      />
    </EditorScreen>
  );
}
