import { createMutex } from '../../utils';
import { database } from './database';

// Android cannot read an SQLite row above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((value.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      endIndex -= 1;
    }
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${key}/${index}`;
}

async function readChunkKeys(key: string): Promise<string[]> {
  const length = Number(await database.getItem(key));
  return Array.from({ length }, (_, index) => getChunkKey(key, index));
}

async function readValue(key: string): Promise<string | null> {
  const chunkKeys = await readChunkKeys(key);
  const chunks = await Promise.all(
    chunkKeys.map(chunkKey => database.getItem(chunkKey)),
  );
  return chunks.length > 0 ? chunks.join('') : null;
}

async function writeValue(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  await database.setMany({
    [key]: String(chunks.length),
    ...Object.fromEntries(
      chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
    ),
  });
}

/** Also removes the chunks that remain from an earlier, longer value. */
async function removeValue(key: string): Promise<void> {
  const storedKeys = await database.getAllKeys();
  await database.removeMany([
    key,
    ...storedKeys.filter(storedKey => storedKey.startsWith(`${key}/`)),
  ]);
}

// The native module can commit concurrent writes in any order.
const writeMutex = createMutex();

/** Stores a value of any size: the row `key` holds the chunk count, and each chunk has a row. */
export const chunkedStorage = {
  getItem: readValue,
  setItem: (key: string, value: string) =>
    writeMutex.runExclusive(() => writeValue(key, value)),
  removeItem: (key: string) => writeMutex.runExclusive(() => removeValue(key)),
};
