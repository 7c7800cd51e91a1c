import { NativeDeviceModule } from '../specs';
import { widgetStore } from '../widgetStore';

jest.mock('../specs', () => require('./specsMock'));

test('writeSnapshot passes the snapshot as JSON', async () => {
  await widgetStore.writeSnapshot({
    formatVersion: 1,
    syncTimeEpochSeconds: null,
    auctions: [],
  });

  expect(NativeDeviceModule.writeWidgetSnapshot).toHaveBeenCalledWith(
    '{"formatVersion":1,"syncTimeEpochSeconds":null,"auctions":[]}',
  );
});
