import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverReachabilityChanged } from '@/services/api/actions';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isDeviceOnline: true,
    isServerReachable: true,
  },
  reducers: {
    deviceConnectivityChanged(state, action: PayloadAction<boolean>) {
      state.isDeviceOnline = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(serverReachabilityChanged, (state, action) => {
      state.isServerReachable = action.payload;
    });
  },
  selectors: {
    selectIsOffline: (state) => !state.isDeviceOnline || !state.isServerReachable,
  },
});

export const { deviceConnectivityChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
