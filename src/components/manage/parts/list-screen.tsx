import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedList as PagedQuery } from '@/api/paged-list';
import { EmptyState } from '@/ui/feedback/empty-state';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import type { IconName } from '@/ui/primitives/icon';
import { IconButton } from '@/ui/primitives/icon-button';
import { IconTile } from '@/ui/primitives/tile';

type ListScreenProps<Item> = {
  title: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** What an empty list says while no filter is set. */
  empty: { icon: IconName; title: string; message: string };
  addAction?: { label: string; onPress: () => void };
  filters?: { isActive: boolean; clear: () => void };
  /** Sheets. */
  children?: ReactNode;
};

export function ListScreen<Item extends { id: string }>({
  title,
  query,
  renderItem,
  header,
  empty,
  addAction,
  filters,
  children,
}: ListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();

  const addButton = addAction && (
    <IconButton
      icon="plus"
      variant="primary"
      accessibilityLabel={addAction.label}
      onPress={addAction.onPress}
    />
  );
  const emptyState = filters?.isActive ? (
    <EmptyState
      picture={<IconTile icon="magnify" size={104} />}
      title={t('manage.noResults.title')}
      message={t('manage.noResults.message')}
      action={{ label: t('manage.noResults.action'), onPress: filters.clear }}
    />
  ) : (
    <EmptyState
      picture={<IconTile icon={empty.icon} tone="success" size={104} />}
      title={empty.title}
      message={empty.message}
      action={addAction}
    />
  );

  return (
    <ScreenFrame header={<NavigationHeader title={title} action={addButton} />}>
      <PagedList query={query} renderItem={renderItem} header={header} emptyState={emptyState} />
      {children}
    </ScreenFrame>
  );
}
