import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ThemeName} from '../../constant';
import type {Language, Units} from '../../localization';
import {riderDataCleared} from './storageSlice';

export const LONG_WALK_MINUTES = {min: 5, max: 30, initial: 12} as const;

export type StationFilter = 'free' | 'all';

export interface Settings {
  isMember: boolean;
  longWalkMin: number;
  units: Units;
  onboarded: boolean;
  filter: StationFilter;
  theme: ThemeName;
  language: Language | 'phone';
}

const initialSettings = (units: Units): Settings => ({
  isMember: false,
  longWalkMin: LONG_WALK_MINUTES.initial,
  units,
  onboarded: false,
  filter: 'all',
  theme: 'navy',
  language: 'phone',
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: initialSettings('mi'),
  reducers: {
    settingsChanged(settings, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(riderDataCleared, (_, {payload}) =>
      initialSettings(payload.units),
    );
  },
});

export const {settingsChanged} = settingsSlice.actions;
