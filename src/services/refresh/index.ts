export { createDueAlertPoller } from './dueAlertPoller';
export { fetchPublishedAlerts, fetchTopics } from './fetchTopics';
export { createRefresher, type Refresher } from './refresher';
