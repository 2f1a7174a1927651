// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import * as newYorkPack from './packs/new-york';
import {newYork} from './src/configs/city';
import {createPhoneServices} from './src/device';

const services = createPhoneServices(newYork, newYorkPack);

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
