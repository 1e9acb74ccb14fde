import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** What the device reports. */
  isConnected: true,
  /** False from a network error or a timeout until the next response. */
  isServerReachable: true,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectionChanged: (_state, { payload: isConnected }: PayloadAction<boolean>) => ({
      isConnected,
      isServerReachable: true,
    }),
    connectionFailed: (state) => {
      state.isServerReachable = false;
    },
    serverResponded: (state) => {
      state.isServerReachable = true;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isConnected || !state.isServerReachable,
  },
});

export const { connectionChanged, connectionFailed, serverResponded } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
