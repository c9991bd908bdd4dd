import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SearchState, useSearch } from '@/components/shared/use-search';
import { SearchField } from '@/ui/forms/search-field';
import { ChipGroup, type ChipOption } from '@/ui/primitives/chip';

type ListFilters<Group> = SearchState & {
  group: Group | undefined;
  setGroup: (group: Group | undefined) => void;
  isActive: boolean;
  clear: () => void;
};

/** The search text and the one group, such as a category, that narrow a list. */
export function useListFilters<Group>(): ListFilters<Group> {
  const { searchText, setSearchText, search } = useSearch();
  const [group, setGroup] = useState<Group>();

  function clearFilters(): void {
    setSearchText('');
    setGroup(undefined);
  }

  const isActive = search !== '' || group !== undefined;

  return { searchText, setSearchText, search, group, setGroup, isActive, clear: clearFilters };
}

type FilterBarProps<Group> = {
  filters: ListFilters<Group>;
  placeholder: string;
  groups: ChipOption<Group>[];
};

export function FilterBar<Group>({
  filters,
  placeholder,
  groups,
}: FilterBarProps<Group>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
      />
      <ChipGroup
        accessibilityLabel={t('manage.filter')}
        options={[{ value: undefined, label: t('manage.all') }, ...groups]}
        value={filters.group}
        onChange={filters.setGroup}
      />
    </>
  );
}
