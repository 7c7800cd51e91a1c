import { Buffer } from 'node:buffer';
import { chunkedStorage } from '../chunkedStorage';
import { database } from '../database';

async function readRows() {
  return Object.values(await database.getMany(await database.getAllKeys()));
}

beforeEach(() => database.clear());

it('returns null for an absent key', async () => {
  expect(await chunkedStorage.getItem('cache')).toBeNull();
});

it('reads back a value that spans several rows', async () => {
  const value = 'abc'.repeat(400_000);

  await chunkedStorage.setItem('cache', value);

  expect(await chunkedStorage.getItem('cache')).toBe(value);
});

it('keeps each row under 2 MB', async () => {
  await chunkedStorage.setItem('cache', '漢'.repeat(1_200_000));

  const rowSizes = (await readRows()).map(row => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});

it('does not split a surrogate pair between rows', async () => {
  await chunkedStorage.setItem('cache', `${'a'.repeat(499_999)}🔥`);

  expect(await database.getItem('cache/1')).toBe('🔥');
});

it('reads back a value that replaced a longer one', async () => {
  await chunkedStorage.setItem('cache', 'a'.repeat(1_200_000));

  await chunkedStorage.setItem('cache', 'short');

  expect(await chunkedStorage.getItem('cache')).toBe('short');
});

it('removes the rows that remain from a longer value', async () => {
  await chunkedStorage.setItem('cache', 'a'.repeat(1_200_000));
  await chunkedStorage.setItem('cache', 'short');

  await chunkedStorage.removeItem('cache');

  expect(await readRows()).toEqual([]);
});
