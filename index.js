// Must be first: ids, the database key and the PIN salt need crypto.getRandomValues.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
