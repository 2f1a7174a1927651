import type {Services} from './src/device/services';
import {AppRoot} from './src/navigators/AppRoot';

interface AppProps {
  services: Services;
}

export default function App({services}: AppProps) {
  return <AppRoot services={services} />;
}
