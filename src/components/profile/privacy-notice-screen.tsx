import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/http/api-error';
import { usePrivacyNotice } from '@/api/profile/privacy';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';
import { EmptyState } from '@/ui/feedback/empty-state';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Card } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

export function PrivacyNoticeScreen(): ReactElement {
  const { t, language } = useLocalizer();
  const { data: company, error, isFetching, refetch } = usePrivacyNotice();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen header={<NavigationHeader title={t('privacy.notice.title')} />}>
        <EmptyState
          picture={<IconTile icon="shield-outline" size={104} />}
          title={t('privacy.notice.missingTitle')}
          message={t('privacy.notice.missingMessage')}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  if (!company) return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;

  return (
    <Screen gap={16} header={<NavigationHeader />}>
      <PageTitle title={t('privacy.notice.title')} />
      <Card gap={2}>
        <Text variant="caption" color="textMuted">
          {t('privacy.notice.controller')}
        </Text>
        <Text variant="bodyStrong">{company.name}</Text>
        <Text>{company.address}</Text>
        <Text selectable>{company.email}</Text>
      </Card>
      <Text selectable>{company.privacy_notice[language]}</Text>
    </Screen>
  );
}
