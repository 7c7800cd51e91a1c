import {
  advanceTime,
  createTestServices,
  createWatchItem,
} from '../../../../test/headless';
import { chunkedStorage } from '../chunkedStorage';
import { database } from '../database';

const data = { items: [createWatchItem({ id: 'item-1' })] };

it('replays an edit queue that was stored in format version 1', async () => {
  const storedQueue =
    '{"state":{"edits":[{"type":"item","itemId":"item-1","changes":{"pinned":true},"id":"edit-1","editedAt":"2027-01-10T12:00:00.000Z"}]},"version":1}';

  const { server } = await createTestServices({
    data,
    prepare: () =>
      database.setMany({ editQueue: '1', 'editQueue/0': storedQueue }),
  });

  expect(server.data.items[0].pinned).toBe(true);
});

it('starts signed in when another store holds malformed JSON', async () => {
  const { services } = await createTestServices({
    prepare: () => chunkedStorage.setItem('notices', '{"state":'),
  });

  expect(services.sessionState.isSignedIn()).toBe(true);
});

it('sends an edit that could not be stored', async () => {
  const { server, services } = await createTestServices({ data });
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  services.editQueue.editItem('item-1', { pinned: true });
  await advanceTime();

  expect(server.data.items[0].pinned).toBe(true);
});
