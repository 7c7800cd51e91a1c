export { accountRoutes } from './accountRoutes';
export { alertRoutes } from './alertRoutes';
export { InMemoryServer, type ServerResponse } from './InMemoryServer';
export { ABNORMAL_CLOSE_CODE, INVALID_SESSION_CLOSE_CODE, InMemorySocket } from './InMemorySocket';
export { installServer } from './installServer';
export { RouteError, requireRow, type Route, type RouteFailure, type RouteHandlers, type ServerRequest } from './routeTypes';
export { createServerData, type ServerData } from './serverData';
export { watchlistRoutes } from './watchlistRoutes';
