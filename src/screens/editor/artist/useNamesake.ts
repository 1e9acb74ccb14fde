import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useListEditorArtistsInfiniteQuery } from '../../../api/editorApi';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { isSameName } from './namesakes';

/** Looks for another artist called `name`. `isChecking` is true until the answer is for that name. */
export function useNamesake(name: string, excludedArtistId?: string) {
  const searchText = name.trim().slice(0, MAX_SEARCH_QUERY_LENGTH);
  const debouncedText = useDebouncedValue(searchText);
  const { currentData, isFetching } = useListEditorArtistsInfiniteQuery(
    debouncedText ? { q: debouncedText } : skipToken,
  );
  const artists = currentData?.pages.flatMap((page) => page.items) ?? [];
  return {
    namesake: artists.find(
      (artist) => artist.id !== excludedArtistId && isSameName(artist.name, name),
    ),
    isChecking: isFetching || debouncedText !== searchText,
  };
}
