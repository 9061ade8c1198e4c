import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type Values = Record<string, unknown>;

const initialState: Values = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Values>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
