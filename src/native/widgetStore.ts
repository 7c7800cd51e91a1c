import type { WidgetStore } from '../services/adapters';
import { NativeDeviceModule } from './specs';

export const widgetStore: WidgetStore = {
  writeSnapshot: snapshot =>
    NativeDeviceModule.writeWidgetSnapshot(JSON.stringify(snapshot)),
  clearSnapshot: () => NativeDeviceModule.clearWidgetSnapshot(),
};
