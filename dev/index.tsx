// The entry point of the browser preview: the real app, with stand-ins for the device.
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createServices } from '../src/services';
import { AlertBanner } from './preview/AlertBanner';
import { startAlertDelivery } from './preview/alertDelivery';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { cancelClicksAfterDrag } from './preview/dragClicks';
import { enableLargeText } from './preview/largeText';
import { readPreviewOptions } from './preview/previewOptions';

const rootElement = document.getElementById('root');
const apiUrl = rootElement?.dataset.apiUrl;
if (!apiUrl) {
  throw new Error('The #root element must have a data-api-url attribute');
}

const options = readPreviewOptions();
if (options.textSize === 'large') {
  enableLargeText();
}
cancelClicksAfterDrag();

const adapters = createPreviewAdapters(apiUrl, options);
const services = createServices(adapters);
startAlertDelivery(adapters.pushGateway, apiUrl);

// End-to-end tests and the browser console operate the device through this global.
window.standIns = adapters;

function Preview() {
  return (
    <>
      <App services={services} />
      <AlertBanner pushGateway={adapters.pushGateway} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Preview);
AppRegistry.runApplication(appName, { rootTag: rootElement });
