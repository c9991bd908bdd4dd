import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '@/components/shared/use-debounced-value';
import { SearchField } from '@/ui/forms/search-field';
import { ChipGroup, type ChipOption } from '@/ui/primitives/chip';

interface ListFilters<Group> {
  text: string;
  setText(text: string): void;
  /** `text` once the user has stopped typing. */
  search: string;
  group: Group | undefined;
  setGroup(group: Group | undefined): void;
  isActive: boolean;
  clear(): void;
}

/** The search text and the one group, such as a category, that narrow a list. */
export function useListFilters<Group>(): ListFilters<Group> {
  const [text, setText] = useState('');
  const [group, setGroup] = useState<Group>();
  const search = useDebouncedValue(text.trim());

  function clear(): void {
    setText('');
    setGroup(undefined);
  }

  const isActive = search !== '' || group !== undefined;

  return { text, setText, search, group, setGroup, isActive, clear };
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
      <SearchField placeholder={placeholder} value={filters.text} onChangeText={filters.setText} />
      <ChipGroup
        accessibilityLabel={t('manage.filter')}
        options={[{ value: undefined, label: t('manage.all') }, ...groups]}
        value={filters.group}
        onChange={filters.setGroup}
      />
    </>
  );
}
