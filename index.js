import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { createNativeServices } from './src/native/services';

const services = createNativeServices(appConfig.apiUrl);

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => ReleaseApp);
