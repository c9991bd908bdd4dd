import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentKind, ContentSummary } from '@/api/content/hooks';
import { useStaffContentList } from '@/api/manage/content';
import { CONTENT_COVERS } from '@/components/knowledge/content-covers';
import { FilterBar, useListFilters } from '@/components/manage/parts/list-filters';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { RecordCard } from '@/components/manage/parts/record-card';
import { CONTENT_KINDS } from '@/core/manage/content-form';
import { Sheet } from '@/ui/feedback/sheet';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { ListCard } from '@/ui/primitives/card';
import type { IconName } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

const KIND_ICONS: Record<ContentKind, IconName> = {
  article: 'text-long',
  video: 'play-circle-outline',
  guide: 'file-pdf-box',
};

export function ContentListScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<ContentKind>();
  const contentList = useStaffContentList({ kind: filters.group, search: filters.search });
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  function addContent(kind: ContentKind): void {
    setIsChoosingKind(false);
    router.navigate(`/manage/content/new/${kind}`);
  }

  function renderContent(content: ContentSummary): ReactElement {
    const kindName = t(`manage.content.kinds.${content.kind}.name`);

    return (
      <RecordCard
        picture={<IllustrationTile {...CONTENT_COVERS[content.cover]} />}
        title={content.title}
        caption={`${kindName} · ${t(`common.languages.${content.language}`)}`}
        badge={
          content.is_published ? undefined : { label: t('manage.content.draft'), tone: 'warning' }
        }
        onPress={() => router.navigate(`/manage/content/${content.id}`)}
      />
    );
  }

  return (
    <ListScreen
      title={t('manage.content.title')}
      query={contentList}
      renderItem={renderContent}
      filters={filters}
      header={
        <FilterBar
          filters={filters}
          placeholder={t('knowledge.search')}
          groups={CONTENT_KINDS.map((value) => ({ value, label: t(`knowledge.kind.${value}`) }))}
        />
      }
      empty={{
        icon: 'book-open-page-variant-outline',
        title: t('manage.content.emptyTitle'),
        message: t('manage.content.emptyMessage'),
      }}
      addAction={{ label: t('manage.content.add'), onPress: () => setIsChoosingKind(true) }}
    >
      <Sheet
        isOpen={isChoosingKind}
        title={t('manage.content.chooseKind')}
        onClose={() => setIsChoosingKind(false)}
      >
        <ListCard>
          {CONTENT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={KIND_ICONS[kind]} tone="success" />}
              title={t(`manage.content.kinds.${kind}.name`)}
              subtitle={t(`manage.content.kinds.${kind}.description`)}
              onPress={() => addContent(kind)}
            />
          ))}
        </ListCard>
      </Sheet>
    </ListScreen>
  );
}
