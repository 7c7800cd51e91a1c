import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/native';
import { createServices } from './src/services';

// Created outside React, because background tasks and notification events run with no UI mounted.
const services = createServices(createNativeAdapters());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
