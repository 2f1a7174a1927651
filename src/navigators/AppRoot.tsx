import {useDeferredValue, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {LanguageProvider} from '../component/LanguageProvider';
import {layout} from '../component/layout';
import {LocationProvider} from '../component/LocationProvider';
import {StoreProvider} from '../component/StoreProvider';
import {ThemeProvider} from '../component/ThemeProvider';
import {showToast, ToastHost} from '../configs/toast';
import type {Services} from '../device/services';
import {FeedProvider} from '../hooks/feed';
import {useLanguage} from '../hooks/useLanguage';
import {ServicesContext} from '../hooks/useServices';
import {catalogues} from '../localization';
import {useSetting} from '../redux';
import {StorageGate} from '../screen/storage/StorageGate';
import {RootStack} from './RootStack';

interface AppRootProps {
  services: Services;
}

export function AppRoot({services}: AppRootProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={layout.fill}>
        <StoreProvider>
          {/* Above the gate, so that the feed and the fix load while storage is read. */}
          <RiderProviders>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StorageGate>
                <Screens />
              </StorageGate>
              <ToastHost />
            </SafeAreaProvider>
          </RiderProviders>
        </StoreProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Drawn in slices, between which the feed and the fix get on with loading. */
function Screens() {
  return useDeferredValue(true, false) && <RootStack />;
}

function RiderProviders({children}: {children: ReactNode}) {
  const [theme] = useSetting('theme');
  const language = useLanguage();
  const {feed} = catalogues[language];
  return (
    <ThemeProvider name={theme}>
      <LanguageProvider language={language}>
        <FeedProvider
          onError={failure =>
            showToast({
              edge: 'alertEdge',
              title: feed.refreshFailed,
              detail: feed.failure[failure],
            })
          }>
          <LocationProvider>{children}</LocationProvider>
        </FeedProvider>
      </LanguageProvider>
    </ThemeProvider>
  );
}
