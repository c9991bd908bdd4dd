import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

export type SearchState = {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The trimmed `searchText` once it has stopped changing, so that typing sends one request. */
  search: string;
};

export function useSearch(): SearchState {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');
  const trimmedText = searchText.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedText), DEBOUNCE_DELAY_MS);

    return () => clearTimeout(timer);
  }, [trimmedText]);

  return { searchText, setSearchText, search };
}
