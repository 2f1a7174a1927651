import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {createRequiredContext} from '../hooks/createRequiredContext';
import {useServices} from '../hooks/useServices';
import {createAppStore} from '../redux';

interface StoreProviderProps {
  children: ReactNode;
}

interface StorageRecovery {
  readAgain: () => void;
  failedWrite: {retry: () => void} | null;
}

const [RecoveryContext, useStorageRecovery] =
  createRequiredContext<StorageRecovery>('StorageRecovery');

export {useStorageRecovery};

export function StoreProvider({children}: StoreProviderProps) {
  const {storage, locale} = useServices();
  const [failedWrite, setFailedWrite] =
    useState<StorageRecovery['failedWrite']>(null);
  const openStore = useCallback(
    () =>
      createAppStore({
        storage,
        locale,
        onWriteFailure: retry => setFailedWrite({retry}),
      }),
    [storage, locale],
  );
  const [store, setStore] = useState(openStore);
  const recovery = useMemo(
    () => ({failedWrite, readAgain: () => setStore(openStore())}),
    [failedWrite, openStore],
  );

  return (
    <Provider store={store}>
      <RecoveryContext value={recovery}>{children}</RecoveryContext>
    </Provider>
  );
}
