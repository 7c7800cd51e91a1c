export { chunkedStorage } from './chunkedStorage';
export { database } from './database';
export { createPersistence, type Persistence } from './persistence';
