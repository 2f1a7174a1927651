import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {PERSIST, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import type {LocaleService, StorageService} from '../device/services';
import {regionUnits} from '../localization';
import {routedWalkSlice} from './feature/routedWalkSlice';
import {savedSlice} from './feature/savedSlice';
import {settingsChanged, settingsSlice} from './feature/settingsSlice';
import {storageSlice} from './feature/storageSlice';
import {STORED_FORMAT_VERSION, toCurrentFormat} from './storedFormat';

interface StoreOptions {
  storage: StorageService;
  locale: LocaleService;
  onWriteFailure: (retry: () => void) => void;
}

const rootReducer = combineReducers({
  settings: settingsSlice.reducer,
  saved: savedSlice.reducer,
  storage: storageSlice.reducer,
  routedWalk: routedWalkSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export function createAppStore({
  storage,
  locale,
  onWriteFailure,
}: StoreOptions) {
  let latestValue = '';

  // After a failed read, redux-persist would write defaults over the rider's data.
  async function writeUnlessUnread(key: string, value: string): Promise<void> {
    latestValue = value;
    if (store.getState().storage === 'ready') {
      await storage
        .setItem(key, value)
        .catch(() => onWriteFailure(() => writeUnlessUnread(key, latestValue)));
    }
  }

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'rider',
        version: STORED_FORMAT_VERSION,
        whitelist: ['settings', 'saved'],
        storage: {
          getItem: (key: string) => storage.getItem(key),
          setItem: writeUnlessUnread,
          removeItem: (key: string) => storage.removeItem(key),
        },
        migrate: toCurrentFormat,
        // A slow read is waited for, not replaced by defaults.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: defaults =>
      defaults({serializableCheck: {ignoredActions: [PERSIST, REHYDRATE]}}),
  });

  store.dispatch(settingsChanged({units: regionUnits(locale)}));
  persistStore(store);
  return store;
}

export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
