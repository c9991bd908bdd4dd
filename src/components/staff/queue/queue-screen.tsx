import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type QueueCounts, type QueueFilter, useQueue } from '@/api/staff/queue';
import { SetupBanner } from '@/components/manage/setup-banner';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { ProfileButton } from '@/components/shared/profile-button';
import { useSearch } from '@/components/shared/use-search';
import { Banner } from '@/ui/feedback/banner';
import { SearchField } from '@/ui/forms/search-field';
import { PageTitle } from '@/ui/layout/page-title';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { spacing } from '@/ui/theme/tokens';

import { QueueCard } from './queue-card';
import { QueueEmptyState } from './queue-empty-state';
import { formatCount, QueueFilters } from './queue-filters';

const DEFAULT_FILTER: QueueFilter = { view: 'open' };

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { searchText, setSearchText, search } = useSearch();
  const queue = useQueue(filter, search, useIsFocused());
  const { view, category } = filter;

  function resetFilters(): void {
    setFilter(DEFAULT_FILTER);
    setSearchText('');
  }

  // It does not scroll, so that search and filters are in reach from the end of a long queue.
  const header = (
    <Column style={{ paddingHorizontal: spacing.gutter, paddingTop: 4, paddingBottom: 6 }}>
      <QueueTitle counts={queue.counts} />
      <SearchField
        placeholder={t('staff.queue.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {search ? (
        <Text variant="caption" color="textMuted">
          {t('staff.queue.searchScope')}
        </Text>
      ) : (
        <QueueFilters filter={filter} counts={queue.counts} onChange={setFilter} />
      )}
      {category && !search && (
        <Banner
          tone="neutral"
          icon="filter-variant"
          message={t('staff.queue.activeCategory', {
            category: t(`tickets.categories.${category}`),
          })}
          action={{ label: t('staff.queue.clearCategory'), onPress: () => setFilter({ view }) }}
        />
      )}
      <OfflineBanner />
      <SetupBanner />
    </Column>
  );

  return (
    <ScreenFrame header={header}>
      <PagedList
        // Another selection starts at its first row.
        key={[view, category, search].join()}
        query={queue}
        renderItem={(ticket) => <QueueCard ticket={ticket} />}
        emptyState={
          <QueueEmptyState
            isSearching={search !== ''}
            isFiltered={view !== 'open' || category !== undefined}
            onReset={resetFilters}
          />
        }
      />
    </ScreenFrame>
  );
}

function QueueTitle({ counts }: { counts: QueueCounts | undefined }): ReactElement {
  const { t } = useTranslation();

  function describeUrgentCount(): string {
    if (!counts) return t('shell.tabs.service');
    if (counts.urgent === 0) return t('staff.queue.noUrgent');

    return t('staff.queue.urgentCount', {
      count: counts.urgent,
      amount: formatCount(counts.urgent, counts),
    });
  }

  return (
    <PageTitle
      eyebrow={describeUrgentCount()}
      title={t('shell.tabs.tickets')}
      action={
        <Row gap={8}>
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel={t('staff.newTicket.title')}
            onPress={() => router.navigate('/staff/tickets/new')}
          />
          <ProfileButton />
        </Row>
      }
    />
  );
}
