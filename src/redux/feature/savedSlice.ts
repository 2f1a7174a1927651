import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as uuid} from 'uuid';
import {labelFromName, type SavedStation} from '../../core/saved';
import type {Station} from '../../core/stations';
import {riderDataCleared} from './storageSlice';

const initialState: SavedStation[] = [];

function add(list: SavedStation[], {payload}: PayloadAction<SavedStation>) {
  if (!list.some(({stationId}) => stationId === payload.stationId)) {
    // By age, so that an undone delete returns to its place.
    const later = list.findIndex(
      ({createdAt}) => createdAt > payload.createdAt,
    );
    list.splice(later < 0 ? list.length : later, 0, payload);
  }
}

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    stationSaved: {
      prepare: ({id, name, lat, lon}: Station) => ({
        payload: {
          id: uuid(),
          stationId: id,
          stationName: name,
          lat,
          lon,
          label: labelFromName(name),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer: add,
    },
    savedRestored: add,
    savedRenamed(list, {payload}: PayloadAction<{id: string; label: string}>) {
      const saved = list.find(({id}) => id === payload.id);
      if (saved) {
        saved.label = payload.label;
      }
    },
    savedDeleted: (list, {payload}: PayloadAction<string>) =>
      list.filter(({id}) => id !== payload),
  },
  extraReducers: builder => {
    builder.addCase(riderDataCleared, () => initialState);
  },
});

export const {stationSaved, savedRestored, savedRenamed, savedDeleted} =
  savedSlice.actions;
