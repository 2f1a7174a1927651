import {createAction, createSlice} from '@reduxjs/toolkit';
import {REHYDRATE, type RehydrateAction} from 'redux-persist';
import type {Units} from '../../localization';

/** `skipped`: it is unreadable, and the rider chose to go on without it. */
export type StorageState = 'reading' | 'ready' | 'unreadable' | 'skipped';

export const riderDataCleared = createAction<{units: Units}>(
  'storage/riderDataCleared',
);

export const storageSlice = createSlice({
  name: 'storage',
  initialState: 'reading' as StorageState,
  reducers: {
    storageSkipped: (): StorageState => 'skipped',
  },
  extraReducers: builder => {
    builder
      .addCase(REHYDRATE, (_, {err}: RehydrateAction) =>
        err ? 'unreadable' : 'ready',
      )
      .addCase(riderDataCleared, () => 'ready');
  },
});

export const {storageSkipped} = storageSlice.actions;
