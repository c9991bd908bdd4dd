import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useContentList } from '@/api/content/hooks';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';

import { ContentCard } from './content-card';

const ARTICLE_COUNT = 3;

export function LatestArticlesSection(): ReactElement | null {
  const { t, language } = useLocalizer();
  const { items, isLoading } = useContentList({ language, kind: 'article' });

  if (items.length === 0 && !isLoading) return null;

  return (
    <Section
      title={t('knowledge.latest')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/learn') }}
    >
      {isLoading && <SkeletonList heights={[88, 88]} />}
      {items.slice(0, ARTICLE_COUNT).map((article) => (
        <ContentCard key={article.id} content={article} />
      ))}
    </Section>
  );
}
