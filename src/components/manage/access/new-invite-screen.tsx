import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type IssuedInvite, useAccessActions } from '@/api/manage/access';
import { useServices } from '@/api/services';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { useRunAction } from '@/components/shared/use-run-action';
import { inviteSchema } from '@/core/manage/invite-form';
import { Banner } from '@/ui/feedback/banner';
import { FormChips, FormTextField } from '@/ui/forms/form-fields';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';

const VALID_DAY_COUNTS = [1, 7, 30];

export function NewInviteScreen(): ReactElement {
  const [invite, setInvite] = useState<IssuedInvite | null>(null);

  return invite ? <InviteCode invite={invite} /> : <InviteForm onCreated={setInvite} />;
}

function InviteForm({ onCreated }: { onCreated: (invite: IssuedInvite) => void }): ReactElement {
  const { t } = useTranslation();
  const { createInvite } = useAccessActions();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { label: '', valid_days: 7 },
    mode: 'onTouched',
  });
  const formSubmit = useFormSubmit(form, async (fields) => onCreated(await createInvite(fields)));

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('manage.invites.add')} />}
      footer={<SubmitButton label={t('manage.invites.create')} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('manage.invites.emptyMessage')}</Text>
      <FormTextField
        control={form.control}
        name="label"
        label={t('manage.invites.label')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        isRequired
      />
      <FormChips
        control={form.control}
        name="valid_days"
        label={t('manage.invites.validFor')}
        options={VALID_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('manage.invites.dayCount', { count }),
        }))}
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}

function InviteCode({ invite }: { invite: IssuedInvite }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const date = formatDate(invite.expires_at);
  const shareText = t('manage.invites.shareText', { code: invite.code, date });

  return (
    <Screen
      gap={16}
      header={<NavigationHeader />}
      footer={
        <>
          <Button
            label={t('manage.invites.share')}
            icon="share-variant-outline"
            onPress={() => runAction(() => shareSheet.shareText(shareText))}
          />
          <Button label={t('manage.invites.done')} variant="secondary" onPress={navigateBack} />
        </>
      }
    >
      <PageTitle title={t('manage.invites.ready')} subtitle={invite.label} />
      <Card size="hero" color="hero" gap={4}>
        <Text variant="caption" color="onHeroMuted">
          {t('accounts.register.inviteCode')}
        </Text>
        <Text variant="title" color="onHero" selectable isTabular>
          {invite.code}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('manage.invites.validUntil', { date })}
        </Text>
      </Card>
      <Banner message={t('manage.invites.shownOnce')} />
    </Screen>
  );
}
