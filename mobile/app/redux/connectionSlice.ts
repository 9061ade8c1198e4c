import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOffline: false},
  reducers: {
    reachabilityChanged(state, {payload: reachable}: PayloadAction<boolean>) {
      state.isOffline = !reachable;
    },
  },
});

export const {reachabilityChanged} = connectionSlice.actions;
