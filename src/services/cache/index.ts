export {
  ALERT_LISTS_QUERY_KEY,
  PUBLISHED_STATUSES,
  createQueries,
} from './queries';
export { createServerCache, type ServerCache } from './serverCache';
export { shareWatchlist } from './shareWatchlist';
