import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LatLon, Stretch} from '../../core/geo';
import {riderDataCleared} from './storageSlice';

/** What is left of the latest walk. It tells where the rider is: never store it. */
export interface RoutedWalk extends Stretch {
  from: LatLon;
  stationId: string;
}

export const routedWalkSlice = createSlice({
  name: 'routedWalk',
  initialState: null as RoutedWalk | null,
  reducers: {
    walkRouted: (_, {payload}: PayloadAction<RoutedWalk>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(riderDataCleared, () => null);
  },
});

export const {walkRouted} = routedWalkSlice.actions;
