import type { ReactElement } from 'react';

import { IconButton } from '../IconButton';

interface SearchToggleProps {
  label?: string;
  /** Null while the search box is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

/** A header button that opens and closes a screen's search box. */
export function SearchToggle({
  label = 'Search',
  searchText,
  onChange,
}: SearchToggleProps): ReactElement {
  return searchText === null ? (
    <IconButton icon="search-outline" label={label} onPress={() => onChange('')} />
  ) : (
    <IconButton icon="close" label="Close search" onPress={() => onChange(null)} />
  );
}
