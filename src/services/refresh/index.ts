export { fetchTopics } from './fetchTopics';
export { createRefresher, type Refresher } from './refresher';
