import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

import {accountSlice} from './accountSlice';
import {connectionSlice} from './connectionSlice';
import {preferencesSlice} from './preferencesSlice';
import {serverData} from './serverData';

export const store = configureStore({
  reducer: combineSlices(
    accountSlice,
    connectionSlice,
    preferencesSlice,
    serverData,
  ),
  // Both checks would walk every entry of a directory on each action.
  middleware: defaults =>
    defaults({immutableCheck: false, serializableCheck: false}).concat(
      serverData.middleware,
    ),
});

export const useAppSelector =
  useSelector.withTypes<ReturnType<typeof store.getState>>();
