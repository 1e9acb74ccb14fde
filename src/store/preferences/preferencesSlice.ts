import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { MAP_APPS, type MapApp } from '../../lib/mapApps';
import { accountDeleted, sessionEnded, storeHydrated } from '../session/sessionActions';

const MAX_RECENT_SEARCHES = 8;

export const preferencesSchema = v.object({
  themePreference: v.picklist(['system', 'light', 'dark']),
  /** Null until the user chooses one. */
  preferredMapApp: v.nullable(v.picklist(MAP_APPS)),
  /** Newest first. */
  recentSearches: v.array(v.string()),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type ThemePreference = Preferences['themePreference'];

export const DEFAULT_PREFERENCES: Preferences = {
  themePreference: 'system',
  preferredMapApp: null,
  recentSearches: [],
};

function clearRecentSearches(state: Preferences): void {
  if (state.recentSearches.length > 0) state.recentSearches = [];
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    themePreferenceChanged: (state, { payload }: PayloadAction<ThemePreference>) => {
      state.themePreference = payload;
    },
    preferredMapAppChanged: (state, { payload }: PayloadAction<MapApp | null>) => {
      state.preferredMapApp = payload;
    },
    searchRecorded: (state, { payload }: PayloadAction<string>) => {
      const query = payload.trim();
      if (query === '') return;
      const otherQueries = state.recentSearches.filter(
        (recentQuery) => recentQuery.toLowerCase() !== query.toLowerCase(),
      );
      state.recentSearches = [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchesCleared: clearRecentSearches,
  },
  extraReducers: (builder) =>
    builder
      .addCase(storeHydrated, (_state, { payload }) => payload.preferences)
      .addCase(sessionEnded, clearRecentSearches)
      .addCase(accountDeleted, () => DEFAULT_PREFERENCES),
  selectors: {
    selectThemePreference: (state) => state.themePreference,
    selectPreferredMapApp: (state) => state.preferredMapApp,
    selectRecentSearches: (state) => state.recentSearches,
  },
});

export const {
  themePreferenceChanged,
  preferredMapAppChanged,
  searchRecorded,
  recentSearchesCleared,
} = preferencesSlice.actions;
export const { selectThemePreference, selectPreferredMapApp, selectRecentSearches } =
  preferencesSlice.selectors;
