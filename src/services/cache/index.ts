export {
  ALERT_LISTS_QUERY_KEY,
  PUBLISHED_STATUSES,
  createQueries,
  type Queries,
} from './queries';
export { createServerCache, type ServerCache } from './serverCache';
export { shareWatchlist } from './shareWatchlist';
