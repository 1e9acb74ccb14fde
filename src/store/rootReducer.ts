import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { recentlyViewedSlice } from './catalog/recentlyViewedSlice';
import { connectivitySlice } from './connectivity/connectivitySlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionSlice } from './session/sessionSlice';
import { userDataSlice } from './userData/userDataSlice';
import { walkSlice } from './walk/walkSlice';

export const rootReducer = combineSlices(
  baseApi,
  connectivitySlice,
  preferencesSlice,
  recentlyViewedSlice,
  sessionSlice,
  userDataSlice,
  walkSlice,
);
