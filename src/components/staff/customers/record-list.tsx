import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedList } from '@/api/paged-list';
import { useErrorMessage } from '@/components/shared/error-message';
import { Banner } from '@/ui/feedback/banner';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { Button } from '@/ui/primitives/button';
import { Card, ListCard } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';

const ROW_SKELETON_HEIGHTS = [76];

type RecordListProps<Row> = {
  list: PagedList<Row>;
  emptyMessage: string;
  renderRow: (row: Row) => ReactElement;
};

/** One customer's records as a card inside a scrolling screen, with the list's states. */
export function RecordList<Row extends { id: string }>({
  list,
  emptyMessage,
  renderRow,
}: RecordListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (list.isLoading) return <SkeletonList heights={ROW_SKELETON_HEIGHTS} />;

  if (list.error) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(list.error)}
        action={{ label: t('common.retry'), onPress: list.refresh }}
      />
    );
  }

  if (list.items.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{emptyMessage}</Text>
      </Card>
    );
  }

  return (
    <ListCard>
      {list.items.map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {list.hasNextPage && (
        <Button
          label={t('staff.showMore')}
          variant="text"
          size="small"
          isLoading={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </ListCard>
  );
}
