import { AppRegistry, NativeModules } from 'react-native';
import App from '../App';
import appConfig from '../app.json';
import { createNativeServices } from '../src/native/services';
import { addFakeServices } from './fakeServices';

const API_PORT = 8000;

/** The development API runs on the host that serves this bundle. */
function getApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const [, host] = scriptURL.match(/^https?:\/\/([^:/]+)/) ?? [
    null,
    'localhost',
  ];
  return `http://${host}:${API_PORT}`;
}

const services = addFakeServices(createNativeServices(getApiUrl()));

function DevelopmentApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => DevelopmentApp);
