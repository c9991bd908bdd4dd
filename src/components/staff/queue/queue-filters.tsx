import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueueCounts, QueueFilter, QueueView } from '@/api/staff/queue';
import { CATEGORY_VISUALS } from '@/components/tickets/ticket-visuals';
import { TICKET_CATEGORIES } from '@/core/tickets/report';
import { Sheet } from '@/ui/feedback/sheet';
import { type Choice, ChoiceCards } from '@/ui/forms/choice-cards';
import { ChipGroup } from '@/ui/primitives/chip';
import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { sizes, spacing } from '@/ui/theme/tokens';

const VIEWS: QueueView[] = [
  'open',
  'new',
  'customer_replied',
  'assigned',
  'scheduled',
  'in_progress',
  'resolved',
  'closed',
  'all',
];

/** The server stops counting at `count_limit`. */
export function formatCount(count: number, { count_limit }: QueueCounts): string {
  return count >= count_limit ? `${count_limit}+` : String(count);
}

type QueueFiltersProps = {
  filter: QueueFilter;
  counts: QueueCounts | undefined;
  onChange: (filter: QueueFilter) => void;
};

export function QueueFilters({ filter, counts, onChange }: QueueFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  function appendCount(label: string, count: number | undefined, separator = ' '): string {
    return counts && count !== undefined
      ? `${label}${separator}${formatCount(count, counts)}`
      : label;
  }

  function selectCategory(category: QueueFilter['category']): void {
    setIsChoosingCategory(false);
    onChange({ ...filter, category });
  }

  const categoryOptions: Choice<QueueFilter['category']>[] = [
    { value: undefined, label: t('staff.queue.allCategories'), icon: 'format-list-bulleted' },
    ...TICKET_CATEGORIES.map((value) => ({
      value,
      label: appendCount(t(`tickets.categories.${value}`), counts?.by_category[value], ': '),
      icon: CATEGORY_VISUALS[value].icon,
    })),
  ];

  return (
    <Row gap={8}>
      <IconButton
        icon="filter-variant"
        variant={filter.category ? 'primary' : 'surface'}
        accessibilityLabel={t('staff.queue.categoryFilter')}
        onPress={() => setIsChoosingCategory(true)}
      />
      <View style={styles.chips}>
        <ChipGroup
          accessibilityLabel={t('staff.queue.statusFilter')}
          options={VIEWS.map((value) => ({
            value,
            label: appendCount(t(`staff.queue.views.${value}`), counts?.by_view[value]),
          }))}
          value={filter.view}
          onChange={(view) => onChange({ ...filter, view })}
        />
      </View>
      <Sheet
        isOpen={isChoosingCategory}
        title={t('staff.queue.categoryFilter')}
        onClose={() => setIsChoosingCategory(false)}
      >
        <ChoiceCards
          accessibilityLabel={t('staff.queue.categoryFilter')}
          layout="list"
          options={categoryOptions}
          value={filter.category}
          onChange={selectCategory}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chips run to the screen's right edge, and are clipped beside the button on the left.
  chips: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: sizes.touchTarget / 2,
    borderBottomLeftRadius: sizes.touchTarget / 2,
    marginRight: -spacing.gutter,
    paddingRight: spacing.gutter,
  },
});
