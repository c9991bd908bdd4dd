import { type ReactElement, useState } from 'react';

import { type ContentKind, type ContentSummary, useContentList } from '@/api/content/hooks';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { useSearch } from '@/components/shared/use-search';
import { EmptyState } from '@/ui/feedback/empty-state';
import { SearchField } from '@/ui/forms/search-field';
import { useLocalizer } from '@/ui/i18n/localizer';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { booksSvg } from '@/ui/illustrations/svg/books';
import { PageTitle } from '@/ui/layout/page-title';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { ChipGroup } from '@/ui/primitives/chip';

import { ContentCard, FeaturedContentCard } from './content-card';

const KINDS: ContentKind[] = ['article', 'video', 'guide'];

export function LearnScreen(): ReactElement {
  const { t, language } = useLocalizer();
  const [kind, setKind] = useState<ContentKind>('article');
  const { searchText, setSearchText, search } = useSearch();
  const isSearching = search !== '';
  const contentList = useContentList(isSearching ? { language, search } : { language, kind });
  const picture = <IllustrationTile svg={booksSvg} color="successTint" size="large" />;

  function selectKind(nextKind: ContentKind): void {
    setKind(nextKind);
    setSearchText('');
  }

  function renderContent(content: ContentSummary): ReactElement {
    const isNewest = content.id === contentList.items[0]?.id;
    const isFeatured = !isSearching && (isNewest || content.kind !== 'article');

    return isFeatured ? (
      <FeaturedContentCard content={content} />
    ) : (
      <ContentCard content={content} />
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={contentList}
        renderItem={renderContent}
        header={
          <>
            <PageTitle title={t('knowledge.title')} />
            <OfflineBanner />
            <SearchField
              placeholder={t('knowledge.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipGroup
              accessibilityLabel={t('knowledge.title')}
              options={KINDS.map((value) => ({ value, label: t(`knowledge.kind.${value}`) }))}
              value={isSearching ? undefined : kind}
              onChange={selectKind}
            />
          </>
        }
        emptyState={
          isSearching ? (
            <EmptyState
              picture={picture}
              title={t('knowledge.noResults.title')}
              message={t('knowledge.noResults.message', { search })}
              action={{ label: t('knowledge.noResults.action'), onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              picture={picture}
              title={t(`knowledge.empty.${kind}`)}
              message={t('knowledge.empty.message')}
              action={{ label: t('knowledge.empty.action'), onPress: contentList.refresh }}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
